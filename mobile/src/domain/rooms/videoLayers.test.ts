import { INITIAL_LAYER_LIMIT, selectLayer, updateLayerLimit } from './videoLayers';

function getMaxLayerAfter(lossRatios: number[]) {
  return lossRatios.reduce(updateLayerLimit, INITIAL_LAYER_LIMIT).maxLayer;
}

it.each([
  ['an enlarged tile', { width: 300, height: 380 }, 1, 2],
  ['a grid tile', { width: 181, height: 205 }, 6, 1],
  ['a grid tile on a small phone', { width: 146, height: 120 }, 6, 0],
])('selects the layer for %s', (_, tile, tileCount, expectedLayer) => {
  expect(selectLayer(tile, tileCount, 2)).toBe(expectedLayer);
});

it('does not exceed the limit', () => {
  expect(selectLayer({ width: 370, height: 600 }, 1, 0)).toBe(0);
});

it('ignores isolated samples with loss', () => {
  expect(getMaxLayerAfter([0.2, 0, 0.2, 0])).toBe(2);
});

it('lowers the limit after two samples with loss', () => {
  expect(getMaxLayerAfter([0.2, 0.2])).toBe(1);
});

it.each([
  [7, 1],
  [8, 2],
])('after %i samples without loss the limit is layer %i', (sampleCount, expectedLayer) => {
  expect(getMaxLayerAfter([0.2, 0.2, ...Array(sampleCount).fill(0)])).toBe(expectedLayer);
});
