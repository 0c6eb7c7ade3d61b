import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '../../styles/createStyles';
import { durations, radius, spacing } from '../../styles/tokens';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Asks before a dismissal discards what was typed. */
  isDirty?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const DISMISS_DISTANCE = 80;

/**
 * A bottom sheet. Its children render through a portal, one commit after their parent, so a text
 * field's state must live among the children (as `FormTextField`'s does) or its cursor jumps.
 */
export function Sheet({ isVisible, ...props }: SheetProps): ReactElement | null {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  isDirty = false,
  footer,
  onClose,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const dismissSheet = (): void => (isDirty ? setIsConfirmingDiscard(true) : onClose());
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(dismissSheet);
      dragDistance.set(withTiming(0, { duration: durations.medium }));
    });

  return (
    <>
      <Overlay
        label={title}
        style={{ justifyContent: 'flex-end', paddingTop: insets.top + spacing.xl }}
        onDismiss={dismissSheet}
      >
        <Animated.View entering={FadeInDown.duration(durations.medium)} style={styles.shrink}>
          <Animated.View
            style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row gap="sm">
                  <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('common.actions.close')}
                    onPress={dismissSheet}
                  />
                </Row>
              </View>
            </GestureDetector>
            <SheetScrollView>{children}</SheetScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </Overlay>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const useStyles = createStyles((palette) => ({
  shrink: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  header: { paddingLeft: spacing.screen, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: palette.outline,
  },
  title: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
