import { extractJoinCode } from './joinCode';

it.each([
  ['071 024', '071024'],
  ['０７１０２４', '071024'],
  ['Join with code 071024, or open deskmate://co-study/071024', '071024'],
  ['07', '07'],
])('extracts the code from %j', (text, expected) => {
  expect(extractJoinCode(text)).toBe(expected);
});
