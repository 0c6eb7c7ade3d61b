import type { Noise, StudyMode } from '../../domain/focus/presets';
import type { IconName } from '../ui';

export const STUDY_MODE_ICONS: Record<StudyMode, IconName> = {
  light: 'leaf-outline',
  top: 'school-outline',
  strict: 'lock-closed-outline',
};

export const NOISE_ICONS: Record<Noise, IconName> = {
  none: 'volume-mute-outline',
  rain: 'rainy-outline',
  cafe: 'cafe-outline',
  forest: 'leaf-outline',
  waves: 'water-outline',
  library: 'library-outline',
};
