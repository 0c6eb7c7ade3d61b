import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_IMAGE_COUNT } from '../../../domain/posts/postDraft';
import type { DraftImages } from '../../../hooks/posts/useDraftImages';
import { getErrorMessage } from '../../../services/api/errors';
import { spacing } from '../../../styles/tokens';
import { Column, FieldError, FieldLabel } from '../../ui';
import { DraftImageTile } from './DraftImageTile';

interface DraftImageStripProps {
  draftImages: DraftImages;
  error?: string;
}

export function DraftImageStrip({ draftImages, error }: DraftImageStripProps): ReactElement {
  const { t } = useTranslation();
  const { images, retryUpload, removeImage } = draftImages;
  const failedIndex = images.findIndex((image) => image.error);
  const failure =
    failedIndex >= 0 &&
    t('posts.images.failed', {
      number: failedIndex + 1,
      reason: getErrorMessage(images[failedIndex]?.error),
    });
  return (
    <Column>
      <Column gap="xs" style={styles.caption}>
        <FieldLabel
          label={t('posts.images.count', { used: images.length, max: MAX_IMAGE_COUNT })}
        />
        <FieldError message={failure || error} />
      </Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      >
        {images.map((image, index) => (
          <DraftImageTile
            key={image.key}
            image={image}
            number={index + 1}
            onRetry={() => retryUpload(image.key)}
            onRemove={() => removeImage(image.key)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
