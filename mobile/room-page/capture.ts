import { Mutex } from 'async-mutex';

import type { CaptureSettings } from '../src/domain/rooms/roomPageProtocol';
import { startBeautyFilter, type BeautyFilter } from './beautyFilter';
import { sendEvent } from './bridge';

export interface LocalTracks {
  audio: MediaStreamTrack | null;
  video: MediaStreamTrack | null;
  isMirrored: boolean;
}

const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 20 };

/** Holds the camera and the microphone only while they are on, and reports the tracks to send. */
export class Capture {
  private readonly mutex = new Mutex();
  private cameraTrack: MediaStreamTrack | null = null;
  private microphoneTrack: MediaStreamTrack | null = null;
  private facingMode: CaptureSettings['facingMode'] = 'user';
  private filter: BeautyFilter | null = null;

  constructor(private readonly onTracksChange: (tracks: LocalTracks) => void) {}

  applySettings(settings: CaptureSettings): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.updateDevices(settings);
      await this.updateFilter(settings.beautyStrength);
      this.onTracksChange({
        audio: this.microphoneTrack,
        video: this.filter?.outputTrack ?? this.cameraTrack,
        isMirrored: this.facingMode === 'user',
      });
    });
  }

  private async updateDevices(settings: CaptureSettings): Promise<void> {
    const needsCamera =
      settings.isCameraOn && (!this.cameraTrack || settings.facingMode !== this.facingMode);
    const needsMicrophone = settings.isMicrophoneOn && !this.microphoneTrack;
    // On iOS a second getUserMedia call mutes the tracks of the first, so one call opens both.
    const needsReopening = needsCamera || needsMicrophone;
    if (needsReopening || !settings.isCameraOn) {
      this.stopFilter();
      this.cameraTrack?.stop();
      this.cameraTrack = null;
    }
    if (needsReopening || !settings.isMicrophoneOn) {
      this.microphoneTrack?.stop();
      this.microphoneTrack = null;
    }
    if (needsReopening) {
      await this.openDevices(settings).catch(() =>
        sendEvent({ type: 'captureFailed', device: needsCamera ? 'camera' : 'microphone' }),
      );
    }
  }

  private async openDevices(settings: CaptureSettings): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: settings.isMicrophoneOn,
      video: settings.isCameraOn && { ...VIDEO_CONSTRAINTS, facingMode: settings.facingMode },
    });
    this.facingMode = settings.facingMode;
    this.cameraTrack = stream.getVideoTracks()[0] ?? null;
    this.microphoneTrack = stream.getAudioTracks()[0] ?? null;
    // `ended` fires when the system takes a device away, and not after `stop()`.
    this.cameraTrack?.addEventListener('ended', () =>
      sendEvent({ type: 'captureFailed', device: 'camera' }),
    );
    this.microphoneTrack?.addEventListener('ended', () =>
      sendEvent({ type: 'captureFailed', device: 'microphone' }),
    );
    sendEvent({ type: 'captureStarted' });
  }

  private async updateFilter(strength: number): Promise<void> {
    if (strength === 0 || !this.cameraTrack) {
      this.stopFilter();
    } else if (this.filter) {
      this.filter.strength = strength;
    } else {
      try {
        this.filter = await startBeautyFilter(this.cameraTrack, strength);
      } catch {
        sendEvent({ type: 'filterFailed' });
      }
    }
  }

  private stopFilter(): void {
    this.filter?.stop();
    this.filter = null;
  }
}
