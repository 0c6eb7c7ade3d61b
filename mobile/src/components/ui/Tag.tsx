import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { getToneColors, type Tone } from './tones';

interface TagProps extends Pick<ViewProps, 'style'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon, style }: TagProps): ReactElement {
  const { content, fill } = getToneColors(usePalette(), tone);
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={13} tint={content} />}
      <Text variant="small" numberOfLines={1} style={[styles.label, { color: content }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
