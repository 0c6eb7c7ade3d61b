import { useMutation } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { WALLPAPER_NAMES, WALLPAPERS } from '../illustrations/wallpapers';
import { Icon, Row, Touchable } from '../ui';
import type { CardBackground } from './drawing/renderCard';

interface BackgroundPickerProps {
  value: CardBackground;
  onChange: (background: CardBackground) => void;
}

/** The wallpapers, and the learner's own photo. An unreadable photo changes nothing. */
export function BackgroundPicker({ value, onChange }: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoLibrary } = useServices();
  const pickMutation = useMutation({
    mutationFn: () => photoLibrary.pickImages(1),
    onSuccess: ({ images: [photo], unreadableCount }) => {
      if (photo) onChange({ photoUri: photo.uri });
      if (unreadableCount > 0) showToast(t('shareCard.unreadablePhoto'));
    },
    onError: () => showToast(t('shareCard.unreadablePhoto')),
  });

  return (
    <Row style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.wallpapers}
      >
        {WALLPAPER_NAMES.map((wallpaper) => {
          const isSelected = 'wallpaper' in value && value.wallpaper === wallpaper;
          return (
            <Touchable
              key={wallpaper}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`shareCard.wallpapers.${wallpaper}`)}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => onChange({ wallpaper })}
            >
              <Thumbnail source={WALLPAPERS[wallpaper]} />
            </Touchable>
          );
        })}
      </ScrollView>
      <Touchable
        aria-label={t('shareCard.choosePhoto')}
        style={[styles.option, 'photoUri' in value && styles.selectedOption]}
        onPress={() => pickMutation.mutate()}
      >
        {'photoUri' in value && !pickMutation.isPending ? (
          <Thumbnail source={{ uri: value.photoUri }} />
        ) : (
          <View style={[styles.thumbnail, styles.photoPlaceholder]}>
            {pickMutation.isPending ? (
              <ActivityIndicator aria-hidden />
            ) : (
              <Icon name="image-outline" size={22} />
            )}
          </View>
        )}
      </Touchable>
    </Row>
  );
}

function Thumbnail({ source }: { source: ImageSource | number }): ReactElement {
  const styles = useStyles();
  return (
    <Image source={source} accessibilityLabel="" contentFit="cover" style={styles.thumbnail} />
  );
}

const useStyles = createStyles((palette) => ({
  row: { gap: spacing.xs, paddingRight: spacing.lg },
  wallpapers: { paddingLeft: spacing.lg },
  option: {
    padding: 2,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: palette.background,
  },
  selectedOption: { borderColor: palette.accent },
  thumbnail: { width: 56, height: 68, borderRadius: radius.small },
  photoPlaceholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textSecondary,
    backgroundColor: palette.surface,
  },
}));
