import { getPageFormat, getRegionPaperSize } from './paper';

test.each([
  ['US', 'letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('the default paper in region %s is %s', (regionCode, expected) => {
  expect(getRegionPaperSize(regionCode)).toBe(expected);
});

test('a landscape page has its long side as the width', () => {
  expect(getPageFormat('A4', 'landscape').pointSize).toEqual({ width: 842, height: 595 });
});
