/** The room page. The app sends it commands; it holds no token and opens no socket. */
import type { CaptureSettings } from '../src/domain/rooms/roomPageProtocol';
import { subscribeToCommands } from './bridge';
import { Capture } from './capture';
import { Connection } from './connection';
import { renderStage, type StageState } from './stage';

const stage: StageState = {
  tiles: [],
  borderRadius: 0,
  localTracks: { audio: null, video: null, isMirrored: true },
  remoteTracks: [],
};
let captureSettings: CaptureSettings | null = null;
let connection: Connection | null = null;

function updateStage(changes: Partial<StageState>): void {
  renderStage(Object.assign(stage, changes));
}

const capture = new Capture((localTracks) => {
  connection?.setLocalTracks(localTracks);
  updateStage({ localTracks });
});

/** Android can defer the app's unmounting of this page until it returns to the foreground. */
function updateCapture(): void {
  if (captureSettings) {
    const overrides = document.hidden ? { isCameraOn: false, isMicrophoneOn: false } : {};
    void capture.applySettings({ ...captureSettings, ...overrides });
  }
}

document.addEventListener('visibilitychange', updateCapture);

subscribeToCommands((command) => {
  switch (command.type) {
    case 'setCapture':
      captureSettings = command.settings;
      updateCapture();
      break;
    case 'setTiles':
      updateStage({ tiles: command.tiles, borderRadius: command.borderRadius });
      break;
    case 'connect':
      connection?.close();
      connection = new Connection(command.connectionId, command.iceServers, (remoteTracks) =>
        updateStage({ remoteTracks }),
      );
      connection.setLocalTracks(stage.localTracks);
      break;
    case 'setPublisherAnswer':
      connection?.setPublisherAnswer(command.sdp);
      break;
    case 'setSubscriberOffer':
      connection?.setSubscriberOffer(command.sdp, command.streams);
      break;
    case 'disconnect':
      connection?.close();
      connection = null;
      break;
  }
});
