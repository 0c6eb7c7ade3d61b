import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '../../hooks/rooms/useIsScreenVisible';
import type { RoomPageHandle } from '../../services/device/RoomPage';
import { useServices } from '../../services/ServicesContext';
import { createRoomPageChannel, type RoomPageChannel } from '../../services/video/roomPageChannel';

interface RoomPageViewProps {
  /** Receives the channel of each page that loads, and null when that page is gone. */
  onPageChange: (page: RoomPageChannel | null) => void;
}

const RELOAD_DELAY_MS = 1000;

/** Fills its parent with the room page while the screen is visible. Unmounting frees the camera. */
export function RoomPageView({ onPageChange }: RoomPageViewProps): ReactElement | null {
  const isVisible = useIsScreenVisible();
  const [hasCrashed, setHasCrashed] = useState(false);
  const handleCrash = useCallback(() => setHasCrashed(true), []);

  useEffect(() => {
    if (!hasCrashed) return;
    const timer = setTimeout(() => setHasCrashed(false), RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasCrashed]);

  if (!isVisible || hasCrashed) return null;
  return <MountedPage onPageChange={onPageChange} onCrash={handleCrash} />;
}

function MountedPage({
  onPageChange,
  onCrash,
}: RoomPageViewProps & { onCrash: () => void }): ReactElement {
  const { RoomPage } = useServices();
  const handleRef = useRef<RoomPageHandle>(null);
  const channelRef = useRef<RoomPageChannel>(null);

  useEffect(() => () => onPageChange(null), [onPageChange]);

  function openChannel(): void {
    channelRef.current = createRoomPageChannel((command) => handleRef.current?.send(command));
    onPageChange(channelRef.current);
  }

  return (
    <View aria-hidden style={styles.page}>
      <RoomPage
        ref={handleRef}
        onLoad={openChannel}
        onEvent={(event) => channelRef.current?.dispatchEvent(event)}
        onCrash={onCrash}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
