import { toLimitedRange } from './colorRange';
import { createFrameRenderer, loadCanvasKit, type FrameRenderer } from './frameRenderer';
import { createVideoElement } from './mediaElements';

export interface BeautyFilter {
  outputTrack: MediaStreamTrack;
  strength: number;
  stop(): void;
}

/** Filters every frame of `cameraTrack` into a new track. Rejects where WebGL is unavailable. */
export async function startBeautyFilter(
  cameraTrack: MediaStreamTrack,
  strength: number,
): Promise<BeautyFilter> {
  const canvasKit = await loadCanvasKit();
  const video = createVideoElement();
  const canvas = document.body.appendChild(document.createElement('canvas'));
  video.className = canvas.className = 'invisible';
  let renderer: FrameRenderer | undefined;
  let callbackId = 0;

  function drawFrame(currentStrength: number): void {
    // The frame size changes when the phone is rotated.
    if (!renderer || canvas.width !== video.videoWidth || canvas.height !== video.videoHeight) {
      renderer?.dispose();
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      renderer = createFrameRenderer(canvasKit, video, canvas);
    }
    renderer.drawFrame(currentStrength);
  }

  function releaseResources(): void {
    video.cancelVideoFrameCallback(callbackId);
    renderer?.dispose();
    video.remove();
    canvas.remove();
  }

  try {
    video.srcObject = new MediaStream([cameraTrack]);
    await video.play();
    drawFrame(strength);
  } catch (error) {
    releaseResources();
    throw error;
  }

  const [canvasTrack] = canvas.captureStream().getVideoTracks() as [MediaStreamTrack];
  const filter: BeautyFilter = {
    outputTrack: toLimitedRange(canvasTrack),
    strength,
    stop() {
      canvasTrack.stop();
      releaseResources();
    },
  };

  function scheduleFrame(): void {
    callbackId = video.requestVideoFrameCallback(() => {
      drawFrame(filter.strength);
      scheduleFrame();
    });
  }
  scheduleFrame();
  return filter;
}
