import { countCodePoints, extractDigits, normalizeText } from './textInput';

it('counts an emoji as one code point and ignores surrounding spaces', () => {
  expect(countCodePoints(' 复习📚 ')).toBe(3);
});

it('folds case, width and surrounding spaces', () => {
  expect(normalizeText('　Ｌｉｎ＠Example.com ')).toBe('lin@example.com');
});

it('extracts full-width and spaced digits', () => {
  expect(extractDigits('１２３ 456')).toBe('123456');
});
