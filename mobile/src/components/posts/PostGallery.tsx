import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveApiUrl } from '../../services/api/client';
import type { ImageResponse } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { durations, radius } from '../../styles/tokens';
import { Row, Touchable } from '../ui';
import { ImageViewer } from './ImageViewer';

const GAP = 6;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** One image keeps its shape, within limits. Several form a grid of squares. */
export function PostGallery({ images }: { images: ImageResponse[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const isSingle = images.length === 1;
  const columnCount = images.length === 4 ? 2 : Math.min(images.length, 3);

  return (
    <Row wrap style={styles.grid}>
      {images.map((image, index) => {
        const aspectRatio = isSingle
          ? Math.min(Math.max(image.width / image.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
          : 1;
        return (
          <View
            key={image.id}
            style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}
          >
            <Touchable
              aria-label={t('posts.images.open', { number: index + 1, total: images.length })}
              style={[styles.frame, { aspectRatio }]}
              onPress={() => setViewedIndex(index)}
            >
              <Image
                accessibilityLabel=""
                source={resolveApiUrl(isSingle ? image.url : image.thumbnailUrl)}
                transition={durations.short}
                style={styles.image}
              />
            </Touchable>
          </View>
        );
      })}
      {viewedIndex !== null && (
        <ImageViewer
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  grid: { margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  frame: {
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.surfaceVariant,
  },
  image: { flex: 1 },
}));
