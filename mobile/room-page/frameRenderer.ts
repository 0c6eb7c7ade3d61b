import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';

import { BEAUTY_SHADER } from './beautyShader';

/** Draws the frames of one video, at one size, through the beauty shader. */
export interface FrameRenderer {
  drawFrame(strength: number): void;
  dispose(): void;
}

/** The smoothing radius, as a share of the frame's shorter side. */
const RADIUS_RATIO = 1 / 80;

let canvasKitPromise: Promise<CanvasKit> | undefined;

/** Decompresses the WebAssembly module that the build embeds in the page. */
async function createWasmUrl(): Promise<string> {
  const base64 = document.getElementById('canvaskit-wasm')?.textContent.trim();
  const { body } = await fetch(`data:application/gzip;base64,${base64}`);
  const wasm = new Response(body?.pipeThrough(new DecompressionStream('gzip')), {
    headers: { 'Content-Type': 'application/wasm' },
  });
  return URL.createObjectURL(await wasm.blob());
}

export function loadCanvasKit(): Promise<CanvasKit> {
  canvasKitPromise ??= createWasmUrl().then((url) =>
    initializeCanvasKit({ locateFile: () => url }),
  );
  return canvasKitPromise;
}

export function createFrameRenderer(
  canvasKit: CanvasKit,
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): FrameRenderer {
  const surface = canvasKit.MakeWebGLCanvasSurface(canvas);
  const effect = canvasKit.RuntimeEffect.Make(BEAUTY_SHADER);
  const image = surface?.makeImageFromTextureSource(video);
  if (!surface || !effect || !image) {
    throw new Error('CanvasKit could not create the WebGL surface, shader or texture');
  }
  const paint = new canvasKit.Paint();
  const radius = Math.min(canvas.width, canvas.height) * RADIUS_RATIO;
  const { TileMode, FilterMode, MipmapMode } = canvasKit;

  return {
    drawFrame(strength) {
      surface.updateTextureFromSource(image, video);
      const frameShader = image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Nearest,
        MipmapMode.None,
      );
      const shader = effect.makeShaderWithChildren([strength, radius], [frameShader]);
      paint.setShader(shader);
      surface.getCanvas().drawPaint(paint);
      surface.flush();
      shader.delete();
      frameShader.delete();
    },
    dispose() {
      [paint, image, effect, surface].forEach((resource) => resource.delete());
    },
  };
}
