import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { resolveApiUrl } from '../../services/api/client';
import { createStyles } from '../../styles/createStyles';
import { durations, radius, spacing } from '../../styles/tokens';
import { Row, Tag } from '../ui';

const MAX_THUMBNAIL_COUNT = 3;

/** The first three images of a post in the feed. They are decorative. */
export function ThumbnailRow({ urls }: { urls: string[] }): ReactElement {
  const styles = useStyles();
  const shownUrls = urls.slice(0, MAX_THUMBNAIL_COUNT);
  const hiddenCount = urls.length - shownUrls.length;
  const aspectRatio = [2, 4 / 3, 1][shownUrls.length - 1];
  return (
    <Row aria-hidden style={styles.row}>
      {shownUrls.map((url, index) => (
        // Keyed by index, so that a recycled card reuses its image views.
        <View key={index} style={[styles.frame, { aspectRatio }]}>
          <Image
            accessibilityLabel=""
            source={resolveApiUrl(url)}
            recyclingKey={url}
            transition={durations.short}
            style={styles.image}
          />
        </View>
      ))}
      {hiddenCount > 0 && <Tag tone="overlay" label={`+${hiddenCount}`} style={styles.count} />}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  row: { gap: 6 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: palette.surfaceVariant,
  },
  image: { flex: 1 },
  count: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
