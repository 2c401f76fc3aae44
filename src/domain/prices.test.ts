import { getYearlySaving } from './prices';

test.each([
  ['£4.99', '£39.99', 33, '£3.33'],
  ['4,99 €', '39,99 €', 33, '3,33 €'],
  ['$5', '$48', 20, '$4.00'],
])('%s a month against %s a year saves %i percent', (monthlyPrice, yearlyPrice, percent, pricePerMonth) => {
  expect(getYearlySaving({ monthlyPrice, yearlyPrice })).toEqual({ percent, pricePerMonth });
});

test.each([
  ['£5', '£60'],
  ['£5', '€40'],
  ['¥500', '¥4,800'],
  ['£0', '£0'],
  ['Ask us', 'Ask us'],
])('%s a month against %s a year claims no saving', (monthlyPrice, yearlyPrice) => {
  expect(getYearlySaving({ monthlyPrice, yearlyPrice })).toBeNull();
});
