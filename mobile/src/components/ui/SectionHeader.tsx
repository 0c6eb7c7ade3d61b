import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** `label` is the small capitals above a group of rows. */
  variant?: 'section' | 'label';
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  variant = 'section',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'label' ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
});
