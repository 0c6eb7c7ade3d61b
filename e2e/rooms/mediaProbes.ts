/** Reads what a room page really sends and receives, from `getStats` and from pixels. */
import type { Frame, Page } from '@playwright/test';

import type { TestUser } from '../support';
import type { Region } from './fakeCamera';

declare global {
  var peerConnections: RTCPeerConnection[];
  var capturedTracks: MediaStreamTrack[];
}

/** Records the peer connections and device tracks of every room page that `page` loads. */
export async function installMediaProbes(page: Page): Promise<void> {
  await page.addInitScript(() => {
    // Kept on the top window, so that they can be inspected after a room page has gone.
    const records = window.top as unknown as typeof globalThis;
    records.peerConnections ??= [];
    records.capturedTracks ??= [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        records.peerConnections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      records.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

async function getRoomFrame(page: Page): Promise<Frame> {
  const iframe = await page.locator('iframe[name=room-page]').last().elementHandle();
  const frame = await iframe?.contentFrame();
  if (!frame) throw new Error('The page has no room-page iframe');
  return frame;
}

export interface VideoStats {
  frameCount: number;
  size: string;
}

/** Returns the frames that `page` has decoded from `sender` on its current connection. */
export async function getVideoStats(page: Page, sender: TestUser): Promise<VideoStats> {
  const frame = await getRoomFrame(page);
  return frame.evaluate(async (userId) => {
    const video = document.querySelector<HTMLVideoElement>(`video[data-user-id="${userId}"]`);
    const trackId = (video?.srcObject as MediaStream | null)?.getTracks()[0]?.id;
    const report = await (top as unknown as typeof globalThis).peerConnections.at(-1)?.getStats();
    const inbound = [...(report?.values() ?? [])].find(
      (stats) => stats.type === 'inbound-rtp' && stats.trackIdentifier === trackId,
    );
    return {
      frameCount: inbound?.framesDecoded ?? 0,
      size: `${inbound?.frameWidth}×${inbound?.frameHeight}`,
    };
  }, sender.user.id);
}

/** Sums one `getStats` counter over the latest publisher and subscriber connections. */
export function sumStats(
  page: Page,
  filter: { type: RTCStatsType; kind?: 'audio' | 'video' },
  counter: string,
): Promise<number> {
  return page.evaluate(
    async ({ type, kind, name }) => {
      const reports = await Promise.all(peerConnections.slice(-2).map((item) => item.getStats()));
      return reports
        .flatMap((report) => [...report.values()])
        .filter((stats) => stats.type === type && stats.kind === kind)
        .reduce((sum, stats) => sum + (stats[name] ?? 0), 0);
    },
    { ...filter, name: counter },
  );
}

export function countLiveDeviceTracks(page: Page): Promise<number> {
  return page.evaluate(() => capturedTracks.filter((track) => track.readyState === 'live').length);
}

export interface RegionLuma {
  mean: number;
  /** The standard deviation: high for freckles, and near 0 for a smooth surface. */
  deviation: number;
}

/** Measures a region of the picture that `page` shows of `sender`, scaled to 1280×720. */
export async function measureRegion(
  page: Page,
  sender: TestUser,
  region: Region,
): Promise<RegionLuma> {
  const frame = await getRoomFrame(page);
  return frame.locator(`video[data-user-id="${sender.user.id}"]`).evaluate((video, bounds) => {
    const context = new OffscreenCanvas(1280, 720).getContext('2d', { willReadFrequently: true })!;
    context.drawImage(video as HTMLVideoElement, 0, 0, 1280, 720);
    // Green carries most of the luma.
    const values = context.getImageData(...bounds).data.filter((_, index) => index % 4 === 1);
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
    return { mean, deviation: Math.sqrt(variance) };
  }, region);
}
