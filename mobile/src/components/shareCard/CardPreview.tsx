import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { durations, radius, spacing } from '../../styles/tokens';
import { QueryView, Skeleton } from '../ui';
import { CARD_HEIGHT, CARD_WIDTH } from './drawing/cardLayout';

interface CardPreviewProps {
  query: UseQueryResult<string>;
  description: string;
}

/** The rendered card, as large as the remaining space allows. */
export function CardPreview({ query, description }: CardPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [area, setArea] = useState<LayoutRectangle>();
  const scale = area ? Math.min(area.width / CARD_WIDTH, area.height / CARD_HEIGHT) : 0;
  const size = { width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale };
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <QueryView
        query={query}
        errorTitle={t('shareCard.renderError')}
        skeleton={<Skeleton {...size} borderRadius={radius.card} />}
      >
        {(uri) => (
          <Image
            accessible
            accessibilityLabel={description}
            source={{ uri }}
            cachePolicy="none"
            transition={durations.short}
            style={[size, styles.card]}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
  },
  card: { borderRadius: radius.card },
});
