import { getPostAge } from './postAge';

const CREATED_AT = '2027-01-11T00:00:00Z';

it.each([
  [-300, { unit: 'now' }],
  [59, { unit: 'now' }],
  [60, { unit: 'minutes', count: 1 }],
  [3600, { unit: 'hours', count: 1 }],
  [86_400, { unit: 'days', count: 1 }],
  [7 * 86_400, { unit: 'date' }],
])('describes an age of %i s', (seconds, expectedAge) => {
  expect(getPostAge(CREATED_AT, Date.parse(CREATED_AT) + seconds * 1000)).toEqual(expectedAge);
});
