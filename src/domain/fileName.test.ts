import { buildFileName } from './fileName';

test.each([
  ['Zoë report', 'Zoë report.pdf'],
  ['Year 3/4: 100% points', 'Year 3 4 100 points.pdf'],
  ['../<Sam> report', 'Sam report.pdf'],
])('"%s" is saved as "%s"', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});

test('a long title stays within the 255 bytes of a file name', () => {
  expect(Buffer.byteLength(buildFileName('👩‍👩‍👧'.repeat(40), 'pdf'))).toBeLessThanOrEqual(255);
});
