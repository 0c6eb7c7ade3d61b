import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Capture } from '../../hooks/rooms/useCapture';
import { Column, ListRow, Sheet } from '../ui';
import { BeautyControls } from './BeautyControls';

interface CameraSheetProps {
  capture: Capture;
  onClose: () => void;
}

export function CameraSheet({ capture, onClose }: CameraSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={t('rooms.camera.title')} onClose={onClose}>
      <Column>
        <BeautyControls />
        <ListRow
          icon="camera-reverse-outline"
          title={t('rooms.capture.flip')}
          value={t(`rooms.camera.facing.${capture.settings.facingMode}`)}
          trailing={null}
          onPress={capture.flipCamera}
        />
      </Column>
    </Sheet>
  );
}
