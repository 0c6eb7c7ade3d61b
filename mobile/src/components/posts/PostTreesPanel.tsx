import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTreeAppearance } from '../../domain/statistics/treeAppearance';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { PostTrees } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { FocusTreeRow } from '../illustrations/FocusTreeRow';
import { Column, Text } from '../ui';

interface PostTreesPanelProps {
  trees: PostTrees;
  treeHeight: number;
}

export function PostTreesPanel({ trees, treeHeight }: PostTreesPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.panel}>
      <FocusTreeRow trees={trees.items.map(getTreeAppearance)} height={treeHeight} />
      <Text variant="captionStrong" color="success" align="center">
        {t('posts.trees.summary', {
          count: trees.treeCount,
          duration: formatDuration(trees.creditedSeconds),
        })}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  panel: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: palette.successContainer,
  },
}));
