import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHECK_IN_KINDS, type CheckInKind } from '../../domain/checkIns/windows';
import { createStyles } from '../../styles/createStyles';
import { overlayColors } from '../../styles/palette';
import { radius, sizes, spacing } from '../../styles/tokens';
import { Row, Text, Touchable } from '../ui';

interface CheckInKindTabsProps {
  value: CheckInKind;
  onChange: (kind: CheckInKind) => void;
}

/** The Wake and Sleep tabs, drawn over a wallpaper. */
export function CheckInKindTabs({ value, onChange }: CheckInKindTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.track}>
      {CHECK_IN_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="tab"
          aria-selected={kind === value}
          style={styles.target}
          onPress={() => onChange(kind)}
        >
          <View style={[styles.tab, kind === value && styles.selectedTab]}>
            <Text variant="bodyStrong" color={kind === value ? 'textInverse' : 'text'}>
              {t(`checkIns.kinds.${kind}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: overlayColors.scrim,
  },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  tab: {
    minHeight: sizes.chip,
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  selectedTab: { backgroundColor: palette.text },
}));
