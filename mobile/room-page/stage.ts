import type { VideoTile } from '../src/domain/rooms/roomPageProtocol';
import { sendEvent } from './bridge';
import type { LocalTracks } from './capture';
import type { RemoteTrack } from './connection';
import { createAudioElement, createVideoElement, setElementTrack } from './mediaElements';

export interface StageState {
  tiles: VideoTile[];
  borderRadius: number;
  localTracks: LocalTracks;
  remoteTracks: RemoteTrack[];
}

const videosByUserId = new Map<string, HTMLVideoElement>();
const audiosByUserId = new Map<string, HTMLAudioElement>();

function reportPlayingTiles(): void {
  const userIds = [...videosByUserId]
    .filter(([, video]) => video.readyState >= video.HAVE_CURRENT_DATA)
    .map(([userId]) => userId);
  sendEvent({ type: 'playingTiles', userIds });
}

function createTileVideo(userId: string): HTMLVideoElement {
  const video = createVideoElement();
  video.dataset.userId = userId;
  video.addEventListener('loadeddata', reportPlayingTiles);
  videosByUserId.set(userId, video);
  return video;
}

function removeOtherElements(elements: Map<string, HTMLMediaElement>, userIds: string[]): void {
  for (const [userId, element] of elements) {
    if (!userIds.includes(userId)) {
      setElementTrack(element, null);
      element.remove();
      elements.delete(userId);
    }
  }
}

function renderVideos({ tiles, borderRadius, localTracks, remoteTracks }: StageState): void {
  removeOtherElements(
    videosByUserId,
    tiles.map((tile) => tile.userId),
  );
  for (const { userId, isLocal, bounds } of tiles) {
    const video = videosByUserId.get(userId) ?? createTileVideo(userId);
    const remoteTrack = remoteTracks.find(
      (remote) => remote.userId === userId && remote.track.kind === 'video',
    );
    setElementTrack(video, isLocal ? localTracks.video : (remoteTrack?.track ?? null));
    video.classList.toggle('mirrored', isLocal && localTracks.isMirrored);
    for (const [property, length] of Object.entries({ ...bounds, 'border-radius': borderRadius })) {
      video.style.setProperty(property, `${length}px`);
    }
  }
  reportPlayingTiles();
}

/** Every member is heard, whether or not their tile is visible. */
function renderAudios(remoteTracks: RemoteTrack[]): void {
  const audioTracks = remoteTracks.filter(({ track }) => track.kind === 'audio');
  removeOtherElements(
    audiosByUserId,
    audioTracks.map(({ userId }) => userId),
  );
  for (const { userId, track } of audioTracks) {
    const audio = audiosByUserId.get(userId) ?? createAudioElement();
    audiosByUserId.set(userId, audio);
    setElementTrack(audio, track);
  }
}

export function renderStage(state: StageState): void {
  renderVideos(state);
  renderAudios(state.remoteTracks);
}
