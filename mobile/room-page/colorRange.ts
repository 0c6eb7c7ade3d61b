// Chromium's insertable streams, which TypeScript's DOM types omit.
declare const MediaStreamTrackProcessor: new (options: { track: MediaStreamTrack }) => {
  readable: ReadableStream<VideoFrame>;
};
declare const MediaStreamTrackGenerator:
  | (new (options: {
      kind: 'video';
    }) => MediaStreamTrack & { writable: WritableStream<VideoFrame> })
  | undefined;

/** sRGB pixels, to be encoded as a VP8 decoder assumes: BT.601 in limited range. */
const VP8_COLOR_SPACE: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'iec61966-2-1',
  matrix: 'smpte170m',
  fullRange: false,
};

async function relabelFrame(frame: VideoFrame): Promise<VideoFrame> {
  const { format, displayWidth, displayHeight, timestamp } = frame;
  if (format === null || !/^(RGB|BGR)/.test(format)) return frame;
  const pixels = new Uint8Array(frame.allocationSize());
  await frame.copyTo(pixels).finally(() => frame.close());
  return new VideoFrame(pixels, {
    format: format.startsWith('RGB') ? 'RGBX' : 'BGRX',
    codedWidth: displayWidth,
    codedHeight: displayHeight,
    timestamp,
    colorSpace: VP8_COLOR_SPACE,
  });
}

/**
 * Returns a track that receivers decode with the colours of `canvasTrack`, and that ends with it.
 *
 * Chromium encodes canvas frames in full range, and says so only in an RTP header extension that
 * Janus drops, so receivers would stretch the contrast. Only Chromium has the generator.
 */
export function toLimitedRange(canvasTrack: MediaStreamTrack): MediaStreamTrack {
  if (typeof MediaStreamTrackGenerator === 'undefined') return canvasTrack;
  const generator = new MediaStreamTrackGenerator({ kind: 'video' });
  const relabeler = new TransformStream<VideoFrame, VideoFrame>({
    transform: async (frame, controller) => controller.enqueue(await relabelFrame(frame)),
  });
  const { readable } = new MediaStreamTrackProcessor({ track: canvasTrack });
  void readable.pipeThrough(relabeler).pipeTo(generator.writable);
  return generator;
}
