import { Mutex } from 'async-mutex';

import type {
  ConnectionEvent,
  IceServer,
  RemoteStream,
} from '../src/domain/rooms/roomPageProtocol';
import { sendEvent } from './bridge';
import type { LocalTracks } from './capture';
import { VIDEO_ENCODINGS } from './videoEncodings';

export interface RemoteTrack {
  userId: string;
  track: MediaStreamTrack;
}

const STATS_INTERVAL_MS = 2000;

/**
 * The two peer connections to the media server: one sends, the other receives every member.
 * No ICE candidates are signalled. The server's are in its SDP, and it learns ours from our checks.
 */
export class Connection {
  private readonly publisher: RTCPeerConnection;
  private readonly subscriber: RTCPeerConnection;
  private readonly audioSender: RTCRtpSender;
  private readonly videoSender: RTCRtpSender;
  private readonly mutex = new Mutex();
  private readonly statsTimer = setInterval(() => this.reportPacketLoss(), STATS_INTERVAL_MS);
  private packetCounts = { received: 0, lost: 0 };

  constructor(
    private readonly id: string,
    iceServers: IceServer[],
    private readonly onRemoteTracksChange: (tracks: RemoteTrack[]) => void,
  ) {
    this.publisher = this.createPeerConnection(iceServers);
    this.subscriber = this.createPeerConnection(iceServers);
    // Both sections always exist, so switching a device on or off needs no negotiation.
    this.audioSender = this.publisher.addTransceiver('audio', { direction: 'sendonly' }).sender;
    this.videoSender = this.publisher.addTransceiver('video', {
      direction: 'sendonly',
      sendEncodings: VIDEO_ENCODINGS,
    }).sender;
    this.enqueueStep(async () => {
      await this.publisher.setLocalDescription();
      this.sendEvent({ type: 'publisherOffer', sdp: this.publisher.localDescription?.sdp ?? '' });
    });
  }

  setLocalTracks({ audio, video }: LocalTracks): void {
    this.enqueueStep(async () => {
      await this.audioSender.replaceTrack(audio);
      await this.videoSender.replaceTrack(video);
    });
  }

  setPublisherAnswer(sdp: string): void {
    this.enqueueStep(async () => {
      await this.publisher.setRemoteDescription({ type: 'answer', sdp });
      // People who study barely move, so under load a lower frame rate costs less than blur.
      await this.videoSender.setParameters({
        ...this.videoSender.getParameters(),
        degradationPreference: 'maintain-resolution',
      });
    });
  }

  setSubscriberOffer(sdp: string, streams: RemoteStream[]): void {
    this.enqueueStep(async () => {
      await this.subscriber.setRemoteDescription({ type: 'offer', sdp });
      await this.subscriber.setLocalDescription();
      this.sendEvent({
        type: 'subscriberAnswer',
        sdp: this.subscriber.localDescription?.sdp ?? '',
      });
      this.onRemoteTracksChange(
        this.subscriber.getTransceivers().flatMap(({ mid, receiver }) => {
          const userId = streams.find((stream) => stream.mid === mid)?.userId;
          return userId ? [{ userId, track: receiver.track }] : [];
        }),
      );
    });
  }

  close(): void {
    clearInterval(this.statsTimer);
    this.publisher.close();
    this.subscriber.close();
    this.onRemoteTracksChange([]);
  }

  private createPeerConnection(iceServers: IceServer[]): RTCPeerConnection {
    const peerConnection = new RTCPeerConnection({ iceServers });
    peerConnection.addEventListener('connectionstatechange', () => {
      const state = peerConnection.connectionState;
      // `disconnected` follows seconds of silence. A new connection is faster than awaiting `failed`.
      if (state === 'disconnected' || state === 'failed') {
        this.sendEvent({ type: 'connectionFailed' });
      } else if (state === 'connected' && peerConnection === this.publisher) {
        this.sendEvent({ type: 'connected' });
      }
    });
    return peerConnection;
  }

  private enqueueStep(step: () => Promise<void>): void {
    this.mutex.runExclusive(step).catch(() => this.sendEvent({ type: 'connectionFailed' }));
  }

  private async reportPacketLoss(): Promise<void> {
    const counts = { received: 0, lost: 0 };
    (await this.subscriber.getStats()).forEach((stats: RTCInboundRtpStreamStats) => {
      if (stats.type === 'inbound-rtp' && stats.kind === 'video') {
        counts.received += stats.packetsReceived ?? 0;
        counts.lost += stats.packetsLost ?? 0;
      }
    });
    const receivedCount = counts.received - this.packetCounts.received;
    const lostCount = Math.max(counts.lost - this.packetCounts.lost, 0);
    this.packetCounts = counts;
    if (receivedCount > 0) {
      this.sendEvent({ type: 'packetLoss', ratio: lostCount / (receivedCount + lostCount) });
    }
  }

  private sendEvent(event: ConnectionEvent): void {
    sendEvent({ ...event, connectionId: this.id });
  }
}
