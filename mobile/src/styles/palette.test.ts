import { avatarColors, darkPalette, lightPalette, overlayColors } from './palette';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = ['text', 'textSecondary', 'accent', 'success', 'warning', 'error'];
const colorPairs = [
  ...textColors.flatMap((text) =>
    ['background', 'surface', 'surfaceVariant'].map((fill) => [text, fill]),
  ),
  ...['accent', 'success', 'warning', 'error'].map((text) => [text, `${text}Container`]),
  ...['text', 'accent', 'error'].map((fill) => ['textInverse', fill]),
];

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives all text of the %s theme a contrast of 4.5', (_name, palette) => {
  const weakPairs = colorPairs.filter(
    ([text, fill]) => getContrast(palette[text], palette[fill]) < 4.5,
  );

  expect(weakPairs).toEqual([]);
});

it("gives every avatar's initial a contrast of 4.5", () => {
  expect(avatarColors.filter((color) => getContrast(color, overlayColors.text) < 4.5)).toEqual([]);
});
