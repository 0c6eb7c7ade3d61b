import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDraftTrees } from '../../../hooks/posts/useDraftTrees';
import type { PostTrees } from '../../../services/api/generated';
import { spacing } from '../../../styles/tokens';
import { Button, Column, FieldError, Icon, Touchable } from '../../ui';
import { PostTreesPanel } from '../PostTreesPanel';
import { SessionPickerSheet } from './SessionPickerSheet';

interface DraftTreesProps {
  sessionIds: string[];
  /** The edited post's trees, which stay until other sessions are chosen. */
  publishedTrees: PostTrees | null | undefined;
  error?: string;
  onChange: (sessionIds: string[]) => void;
}

export function DraftTrees({
  sessionIds,
  publishedTrees,
  error,
  onChange,
}: DraftTreesProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const chosenTrees = useDraftTrees(sessionIds).data;
  const trees = sessionIds.length > 0 ? chosenTrees : publishedTrees;
  return (
    <Column gap="xs" style={styles.container}>
      {trees ? (
        <Touchable aria-label={t('posts.trees.change')} onPress={() => setIsChoosing(true)}>
          <PostTreesPanel trees={trees} treeHeight={68} />
          <Column style={styles.editIcon}>
            <Icon name="create-outline" color="success" />
          </Column>
        </Touchable>
      ) : (
        <Button
          variant="tonal"
          icon="leaf-outline"
          label={t('posts.trees.choose')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <FieldError message={error} />
      {isChoosing && (
        <SessionPickerSheet
          sessionIds={sessionIds}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  editIcon: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
