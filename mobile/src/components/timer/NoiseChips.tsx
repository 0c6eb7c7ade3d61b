import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NOISES, type Noise } from '../../domain/focus/presets';
import { Chip } from '../ui';
import { NOISE_ICONS } from './timerIcons';

interface NoiseChipsProps {
  value: Noise;
  onChange: (noise: Noise) => void;
}

/** The children of a `ChipRow` or `ChipGroup`. */
export function NoiseChips({ value, onChange }: NoiseChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return NOISES.map((noise) => (
    <Chip
      key={noise}
      icon={noise === 'none' ? undefined : NOISE_ICONS[noise]}
      label={t(`timer.noises.${noise}`)}
      isSelected={noise === value}
      onPress={() => onChange(noise)}
    />
  ));
}
