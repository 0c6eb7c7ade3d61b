import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { RoomPageCommand, RoomPageEvent } from '../../domain/rooms/roomPageProtocol';
import { getRoomPageAsset } from './roomPageAsset';

export interface RoomPageHandle {
  send(command: RoomPageCommand): void;
}

export interface RoomPageProps {
  ref: Ref<RoomPageHandle>;
  /** The page accepts commands from now on. */
  onLoad(): void;
  onEvent(event: RoomPageEvent): void;
  /** The page could not be read, or the system ended its process. Mount a new one to recover. */
  onCrash(): void;
}

/** An https origin is a secure context, which `getUserMedia` requires. Nothing is fetched from it. */
const BASE_URL = 'https://localhost/';

async function readRoomPageHtml(): Promise<string> {
  const asset = await getRoomPageAsset().downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}

/** Hosts the page that captures, filters, sends and draws video. Fills its parent. */
export function RoomPage({ ref, onLoad, onEvent, onCrash }: RoomPageProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);

  useImperativeHandle(
    ref,
    () => ({ send: (command) => webViewRef.current?.postMessage(JSON.stringify(command)) }),
    [],
  );

  useEffect(() => {
    readRoomPageHtml().then(setHtml, onCrash);
  }, [onCrash]);

  if (html === null) {
    return null;
  }
  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: BASE_URL }}
      style={styles.webView}
      // A URL outside the whitelist would open in the system browser instead of being refused.
      originWhitelist={['*']}
      // Android grants capture to any origin, so no other document may load.
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      scrollEnabled={false}
      onLoad={onLoad}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as RoomPageEvent)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
