import { formatMiles } from '@/utils/formatLocation';

test.each([
  [0, '0.1'],
  [1.26, '1.3'],
  [9.96, '10'],
  [172.4, '172'],
])('formats %d miles as %s', (distanceMiles, expectedText) => {
  expect(formatMiles(distanceMiles)).toBe(expectedText);
});
