import type { Size } from './tileLayout';

/** Simulcast layers: 0 is 320×180, 1 is 640×360 and 2 is 1280×720. */
export const HIGHEST_LAYER = 2;

/** The highest layer that the connection currently carries. Janus does not adapt by itself. */
export interface LayerLimit {
  maxLayer: number;
  /** Consecutive samples with loss, or without it when negative. */
  sampleStreak: number;
}

export const INITIAL_LAYER_LIMIT: LayerLimit = { maxLayer: HIGHEST_LAYER, sampleStreak: 0 };

const MEDIUM_LAYER_MIN_AREA = 160 * 160;
const LOSS_RATIO_THRESHOLD = 0.05;
const SAMPLES_BEFORE_LOWERING = 2;
const SAMPLES_BEFORE_RAISING = 8;

/** Only a tile that has the stage to itself, or shares it with the local tile, gets 720p. */
export function selectLayer(tile: Size, tileCount: number, maxLayer: number): number {
  const gridLayer = tile.width * tile.height >= MEDIUM_LAYER_MIN_AREA ? 1 : 0;
  return Math.min(tileCount <= 2 ? HIGHEST_LAYER : gridLayer, maxLayer);
}

/** Lowers the limit quickly and raises it slowly, so that one bad sample switches nothing. */
export function updateLayerLimit(limit: LayerLimit, lossRatio: number): LayerLimit {
  const sampleStreak =
    lossRatio > LOSS_RATIO_THRESHOLD
      ? Math.max(limit.sampleStreak, 0) + 1
      : Math.min(limit.sampleStreak, 0) - 1;
  if (sampleStreak >= SAMPLES_BEFORE_LOWERING) {
    return { maxLayer: Math.max(limit.maxLayer - 1, 0), sampleStreak: 0 };
  }
  if (-sampleStreak >= SAMPLES_BEFORE_RAISING) {
    return { maxLayer: Math.min(limit.maxLayer + 1, HIGHEST_LAYER), sampleStreak: 0 };
  }
  return { maxLayer: limit.maxLayer, sampleStreak };
}
