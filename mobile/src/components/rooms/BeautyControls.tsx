import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBeautyFilterStore } from '../../store/beautyFilterStore';
import { usePalette } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { SwitchRow } from '../ui';

export function BeautyControls(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isEnabled, strength } = useBeautyFilterStore();
  return (
    <View>
      <SwitchRow
        icon="sparkles-outline"
        title={t('rooms.beauty.title')}
        value={isEnabled}
        onChange={(value) => useBeautyFilterStore.setState({ isEnabled: value })}
      />
      {isEnabled && (
        <Slider
          // The native slider ignores `aria-label`.
          accessibilityLabel={t('rooms.beauty.strength')}
          aria-valuenow={strength}
          minimumValue={0.1}
          maximumValue={1}
          step={0.05}
          value={strength}
          tapToSeek
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.text}
          style={styles.slider}
          onValueChange={(value) => useBeautyFilterStore.setState({ strength: value })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, marginTop: -spacing.sm },
});
