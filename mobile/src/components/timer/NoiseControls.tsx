import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { useTimerControls } from '../../hooks/timer/useTimerControls';
import { useServices } from '../../services/ServicesContext';
import { useTimerPreferencesStore } from '../../store/timerPreferencesStore';
import { usePalette } from '../../styles/theme';
import { sizes } from '../../styles/tokens';
import { ChipGroup, Icon, Row } from '../ui';
import { NoiseChips } from './NoiseChips';

/** Changes the noise and volume of the running session, and of the next one. */
export function NoiseControls(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { noisePlayer } = useServices();
  const { changeNoise } = useTimerControls();
  const timer = useActiveTimer();
  const { noise, volume } = useTimerPreferencesStore();
  return (
    <>
      <ChipGroup>
        <NoiseChips value={timer?.noise ?? noise} onChange={changeNoise} />
      </ChipGroup>
      <Row gap="sm">
        <Icon name="volume-low-outline" color="textSecondary" />
        <Slider
          tapToSeek
          accessibilityLabel={t('timer.volume')}
          aria-valuenow={Math.round(volume * 100)}
          value={volume}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.text}
          style={styles.slider}
          onValueChange={(nextVolume) => noisePlayer.setVolume(nextVolume)}
          onSlidingComplete={(nextVolume) =>
            useTimerPreferencesStore.setState({ volume: nextVolume })
          }
        />
        <Icon name="volume-high-outline" color="textSecondary" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.touchTarget } });
