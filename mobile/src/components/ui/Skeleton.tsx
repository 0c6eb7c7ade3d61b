import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.field,
}: SkeletonProps): ReactElement {
  const backgroundColor = usePalette().surfaceVariant;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return <Animated.View style={[{ width, height, borderRadius, backgroundColor }, pulseStyle]} />;
}

/** The loading state of a list: of rows with an avatar, or of cards with a picture. */
export function ListSkeleton({ variant = 'rows' }: { variant?: 'rows' | 'cards' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: variant === 'rows' ? 5 : 3 }, (_, index) => (
        <Card key={index}>
          {variant === 'rows' ? (
            <Row gap="md">
              <Skeleton width={44} height={44} borderRadius={radius.full} />
              <Column fill gap="sm">
                <Skeleton width="55%" height={16} />
                <Skeleton width="80%" height={12} />
              </Column>
            </Row>
          ) : (
            <Column gap="md">
              <Skeleton width="28%" height={20} />
              <Skeleton width="80%" height={18} />
              <Skeleton height={96} />
              <Skeleton width="40%" />
            </Column>
          )}
        </Card>
      ))}
    </Column>
  );
}
