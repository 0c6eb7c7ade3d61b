import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalizedQuote } from '../../hooks/checkIns/useCheckInContent';
import { overlayColors } from '../../styles/palette';
import { Column, Text } from '../ui';

export function CheckInQuote({ quote }: { quote: LocalizedQuote }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="heading" align="center" style={styles.text}>
        {quote.text}
      </Text>
      {quote.author && (
        <Text align="center" style={styles.author}>
          {quote.author}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 19, fontWeight: '600', lineHeight: 27 },
  author: { color: overlayColors.textSecondary },
});
