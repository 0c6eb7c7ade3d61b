/** The messages between the app and the room page, which travel as JSON through the WebView. */

export type CaptureDevice = 'camera' | 'microphone';

export interface CaptureSettings {
  isCameraOn: boolean;
  isMicrophoneOn: boolean;
  facingMode: 'user' | 'environment';
  /** From 0, which bypasses the filter, to 1. */
  beautyStrength: number;
}

/** A rectangle in points, from the top left corner of the page. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface VideoTile {
  userId: string;
  /** The local tile shows this device's camera. */
  isLocal: boolean;
  bounds: Rectangle;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

/** Names the member whose media arrives on one SDP media section. */
export interface RemoteStream {
  mid: string;
  userId: string;
}

export type RoomPageCommand =
  | { type: 'setCapture'; settings: CaptureSettings }
  | { type: 'setTiles'; tiles: VideoTile[]; borderRadius: number }
  | { type: 'connect'; connectionId: string; iceServers: IceServer[] }
  | { type: 'setPublisherAnswer'; sdp: string }
  | { type: 'setSubscriberOffer'; sdp: string; streams: RemoteStream[] }
  | { type: 'disconnect' };

export type ConnectionEvent =
  | { type: 'publisherOffer'; sdp: string }
  | { type: 'subscriberAnswer'; sdp: string }
  | { type: 'connected' }
  | { type: 'connectionFailed' }
  /** The share of video packets, from 0 to 1, lost since the previous sample. */
  | { type: 'packetLoss'; ratio: number };

export type RoomPageEvent =
  | (ConnectionEvent & { connectionId: string })
  | { type: 'captureStarted' }
  | { type: 'captureFailed'; device: CaptureDevice }
  | { type: 'filterFailed' }
  /** The members whose tile is showing a picture. */
  | { type: 'playingTiles'; userIds: string[] };
