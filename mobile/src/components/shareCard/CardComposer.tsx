import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CardContent } from '../../domain/shareCard/cardContent';
import { useCardOutput } from '../../hooks/shareCard/useCardOutput';
import { spacing } from '../../styles/tokens';
import type { WallpaperName } from '../illustrations/wallpapers';
import { Button, Column, Row } from '../ui';
import { BackgroundPicker } from './BackgroundPicker';
import { CardPreview } from './CardPreview';
import type { CardBackground } from './drawing/renderCard';
import { PhotoPermissionSheet } from './PhotoPermissionSheet';

interface CardComposerProps {
  content: CardContent;
  initialWallpaper: WallpaperName;
  /** The name of the saved or shared file, ending in `.png`. */
  fileName: string;
}

/** A card's preview, background picker, Save and Share. It fills a `Screen` that does not scroll. */
export function CardComposer({
  content,
  initialWallpaper,
  fileName,
}: CardComposerProps): ReactElement {
  const { t } = useTranslation();
  const [background, setBackground] = useState<CardBackground>({ wallpaper: initialWallpaper });
  const card = { content, background, appName: t('shareCard.appName') };
  const { previewQuery, saveMutation, shareMutation } = useCardOutput(card, fileName);
  const { eyebrow, headline, footer } = content;

  return (
    <Column fill gap="md" style={styles.composer}>
      <CardPreview
        query={previewQuery}
        description={t('shareCard.description', { eyebrow, headline, footer })}
      />
      <BackgroundPicker value={background} onChange={setBackground} />
      <Row gap="sm" style={styles.actions}>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('common.actions.save')}
          disabled={!previewQuery.isSuccess}
          isLoading={saveMutation.isPending}
          style={styles.action}
          onPress={() => saveMutation.mutate()}
        />
        <Button
          icon="share-outline"
          label={t('common.actions.share')}
          disabled={!previewQuery.isSuccess}
          isLoading={shareMutation.isPending}
          style={styles.action}
          onPress={() => shareMutation.mutate()}
        />
      </Row>
      <PhotoPermissionSheet
        isVisible={saveMutation.data === 'denied'}
        onShare={() => shareMutation.mutate()}
        onClose={saveMutation.reset}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  actions: { paddingHorizontal: spacing.screen },
  action: { flex: 1 },
});
