import type { RoomPageCommand, RoomPageEvent } from '../src/domain/rooms/roomPageProtocol';

declare const ReactNativeWebView: { postMessage(json: string): void };

export function sendEvent(event: RoomPageEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(listener: (command: RoomPageCommand) => void): void {
  // iOS dispatches on `window` and Android on `document`. The capture phase receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => listener(JSON.parse(event.data) as RoomPageCommand),
    { capture: true },
  );
}
