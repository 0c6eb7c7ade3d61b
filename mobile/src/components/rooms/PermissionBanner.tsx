import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GrantedDevices } from '../../services/device/mediaPermissions';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../ui';

/** Renders nothing unless the camera or the microphone permission is denied. */
export function PermissionBanner({
  granted,
}: {
  granted: GrantedDevices | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { mediaPermissions } = useServices();
  if (!granted || (granted.camera && granted.microphone)) return null;
  const deniedDevice = granted.camera ? 'microphone' : 'camera';
  return (
    <Banner
      icon={granted.camera ? 'mic-off-outline' : 'videocam-off-outline'}
      message={t(
        `rooms.capture.denied.${granted.camera || granted.microphone ? deniedDevice : 'both'}`,
      )}
      action={{
        label: t('common.actions.openSettings'),
        onPress: () => void mediaPermissions.openSettings(),
      }}
    />
  );
}
