import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ServicesContext } from '../../mobile/src/services/ServicesContext';
import { lightPalette } from '../../mobile/src/styles/palette';
import type { DevEnvironment } from '../devEnvironment';
import { DevButton } from './DevMenuControls';
import { DevPanel } from './DevPanel';

const MIN_SIDE_BY_SIDE_WIDTH = 760;

/** Beside the app in a wide window, and behind a handle on a phone. A narrow preview has none. */
export function DevMenu({ environment }: { environment: DevEnvironment }): ReactElement | null {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  if (!isWide && Platform.OS === 'web') return null;
  return (
    <ServicesContext value={environment.services}>
      <View style={!isWide && styles.floating}>
        {!isWide && <DevButton isActive label="Dev" onPress={() => setIsOpen(!isOpen)} />}
        {(isWide || isOpen) && (
          <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
            <DevPanel environment={environment} />
          </ScrollView>
        )}
      </View>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: 110, right: 0, maxHeight: '70%', alignItems: 'flex-end' },
  panel: { width: 300, backgroundColor: lightPalette.outline },
  content: { gap: 20, padding: 16 },
});
