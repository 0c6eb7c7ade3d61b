/** Appends a video element that iOS plays inline without a gesture, which requires it to be muted. */
export function createVideoElement(): HTMLVideoElement {
  const video = document.createElement('video');
  video.muted = true;
  video.autoplay = true;
  video.playsInline = true;
  return document.body.appendChild(video);
}

export function createAudioElement(): HTMLAudioElement {
  const audio = document.createElement('audio');
  audio.autoplay = true;
  return document.body.appendChild(audio);
}

export function setElementTrack(element: HTMLMediaElement, track: MediaStreamTrack | null): void {
  const currentTrack = (element.srcObject as MediaStream | null)?.getTracks()[0] ?? null;
  if (currentTrack !== track) {
    element.srcObject = track && new MediaStream([track]);
  }
}
