import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';

import type { RoomPageEvent } from '../../mobile/src/domain/rooms/roomPageProtocol';
import type { RoomPageProps } from '../../mobile/src/services/device/RoomPage';
import { getRoomPageAsset } from '../../mobile/src/services/device/roomPageAsset';

/** Hosts the real room page in an iframe, and gives it the bridge that a WebView would. */
export function StandInRoomPage({ ref, onLoad, onEvent }: RoomPageProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const onEventRef = useRef(onEvent);

  useLayoutEffect(() => {
    onEventRef.current = onEvent;
  });

  useImperativeHandle(
    ref,
    () => ({
      send: (command) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(command)),
    }),
    [],
  );

  function installBridge(): void {
    Object.assign(frameRef.current?.contentWindow ?? {}, {
      ReactNativeWebView: {
        postMessage: (json: string) => onEventRef.current(JSON.parse(json) as RoomPageEvent),
      },
    });
    onLoad();
  }

  return (
    <iframe
      ref={frameRef}
      name="room-page"
      title="Room video"
      tabIndex={-1}
      src={getRoomPageAsset().uri}
      allow="camera; microphone; autoplay"
      style={{ width: '100%', height: '100%', border: 0, pointerEvents: 'none' }}
      onLoad={installBridge}
    />
  );
}
