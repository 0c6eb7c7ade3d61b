import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftImageState } from '../../../hooks/posts/useDraftImages';
import { resolveApiUrl } from '../../../services/api/client';
import { overlayColors } from '../../../styles/palette';
import { createStyles } from '../../../styles/createStyles';
import { radius, sizes, spacing } from '../../../styles/tokens';
import { Icon, ProgressBar, Touchable } from '../../ui';

const TILE_SIZE = 88;

interface DraftImageTileProps {
  image: DraftImageState;
  number: number;
  onRetry: () => void;
  onRemove: () => void;
}

export function DraftImageTile({
  image,
  number,
  onRetry,
  onRemove,
}: DraftImageTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { upload, localUri, progress, error } = image;
  return (
    <View style={styles.tile}>
      {/* The label is on the frame, which holds two pictures while the upload replaces its local copy. */}
      <View
        accessible
        role="img"
        aria-label={t('posts.images.uploaded', { number })}
        aria-hidden={!upload}
        style={styles.frame}
      >
        <Image
          accessibilityLabel=""
          source={upload ? resolveApiUrl(upload.thumbnailUrl) : localUri}
          placeholder={localUri && { uri: localUri }}
          placeholderContentFit="cover"
          style={styles.image}
        />
      </View>
      {!upload && !error && (
        <View
          accessible
          role="progressbar"
          aria-label={t('posts.images.uploading', { number })}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.scrim}
        >
          <ProgressBar progress={progress} />
        </View>
      )}
      {Boolean(error) && (
        <Touchable
          aria-label={t('posts.images.retry', { number })}
          style={[styles.scrim, styles.retry]}
          onPress={onRetry}
        >
          <Icon name="refresh" size={26} tint={overlayColors.text} />
        </Touchable>
      )}
      <Touchable
        aria-label={t('posts.images.remove', { number })}
        style={styles.remove}
        onPress={onRemove}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={15} color="textInverse" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  frame: { flex: 1 },
  image: { flex: 1, borderRadius: radius.field, backgroundColor: palette.surfaceVariant },
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: overlayColors.scrim,
  },
  retry: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.error,
  },
  remove: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: palette.background,
    backgroundColor: palette.text,
  },
}));
