import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActiveTimer } from '../../domain/timer/activeTimer';
import { sizes } from '../../styles/tokens';
import { BackButton, IconButton, Row, Sheet, Tag } from '../ui';
import { NoiseControls } from './NoiseControls';
import { NOISE_ICONS, STUDY_MODE_ICONS } from './timerIcons';

export function TimerHeader({ timer }: { timer: ActiveTimer }): ReactElement {
  const { t } = useTranslation();
  const [isNoiseSheetOpen, setIsNoiseSheetOpen] = useState(false);
  const { studyMode } = timer.preset;
  return (
    <Row justify="space-between">
      <View style={styles.side}>
        {studyMode !== 'strict' && (
          <BackButton icon="chevron-down" label={t('timer.running.minimize')} />
        )}
      </View>
      <Tag
        icon={STUDY_MODE_ICONS[studyMode]}
        label={t(`timer.studyModes.${studyMode}`)}
        style={styles.tag}
      />
      <IconButton
        icon={NOISE_ICONS[timer.noise]}
        label={t('timer.noise')}
        onPress={() => setIsNoiseSheetOpen(true)}
      />
      <Sheet
        isVisible={isNoiseSheetOpen}
        title={t('timer.noise')}
        onClose={() => setIsNoiseSheetOpen(false)}
      >
        <NoiseControls />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { width: sizes.touchTarget },
  tag: { alignSelf: 'center', paddingHorizontal: 14, paddingVertical: 8 },
});
