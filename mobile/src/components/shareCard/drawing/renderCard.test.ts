/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { ColorType, AlphaType, Skia } from '@shopify/react-native-skia';

import { BODY_TOP, CARD_HEIGHT, CARD_WIDTH } from './cardLayout';
import { createCardRenderer } from './renderCard';

// Real Skia, as CanvasKit. Assets are file paths here, where the bundler would give module ids.
jest.mock('@shopify/react-native-skia', () => {
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  const api = JsiSkApi(global.CanvasKit);
  // CanvasKit runs outside Jest's sandbox, and checks for the Array class of its own realm.
  const HostArray = require('node:vm').runInThisContext('Array');
  const { MakeLinearGradient } = global.CanvasKit.Shader;
  global.CanvasKit.Shader.MakeLinearGradient = (start, end, colors, ...rest) =>
    MakeLinearGradient(start, end, HostArray.from(colors), ...rest);
  return {
    ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia: api,
    rect: api.XYWHRect,
    rrect: api.RRectXY,
    vec: api.Point,
    loadData: async (source, decode) =>
      decode(
        api.Data.fromBytes(
          typeof source === 'string' ? require('node:fs').readFileSync(source) : source,
        ),
      ),
  };
});
jest.mock('@expo-google-fonts/inter/600SemiBold', () => ({
  Inter_600SemiBold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
}));
jest.mock('@expo-google-fonts/inter/800ExtraBold', () => ({
  Inter_800ExtraBold:
    require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
}));

const CHINESE_FONT =
  require.resolve('@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf');
const CONTENT = { eyebrow: '4 – 10 January', headline: '18 h 10 min', footer: 'Lin' };

let renderer;

beforeAll(async () => {
  renderer = await createCardRenderer([CHINESE_FONT]);
});

function createWhitePhoto() {
  const surface = Skia.Surface.Make(40, 30);
  surface.getCanvas().clear(Skia.Color('white'));
  return surface.makeImageSnapshot().encodeToBytes();
}

function renderPng(content, photoUri = createWhitePhoto()) {
  return renderer.renderPng({ content, background: { photoUri }, appName: 'Deskmate' });
}

function getContrastWithWhite(image, y) {
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const [red, green, blue] = Array.from(
    image.readPixels(10, y, { width: 1, height: 1, ...format }),
    (channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

it('keeps a contrast of 4.5 behind all text over a white photo', async () => {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await renderPng(CONTENT)));

  expect([image.width(), image.height()]).toEqual([CARD_WIDTH, CARD_HEIGHT]);
  for (const y of [80, 320, BODY_TOP, CARD_HEIGHT - 60]) {
    expect(getContrastWithWhite(image, y)).toBeGreaterThanOrEqual(4.5);
  }
});

it('draws different Chinese nicknames differently, not as missing-glyph boxes', async () => {
  const first = await renderPng({ ...CONTENT, footer: '林小雨' });
  const second = await renderPng({ ...CONTENT, footer: '赵晟曦' });

  expect(Buffer.from(first).equals(second)).toBe(false);
});

it('rejects a background that is not an image', async () => {
  await expect(renderPng(CONTENT, new Uint8Array([1, 2, 3]))).rejects.toThrow(
    'Cannot decode the background',
  );
});
