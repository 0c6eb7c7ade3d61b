import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../mobile/src/App';
import { createDevEnvironment, type DevEnvironment } from './devEnvironment';
import { DevMenu } from './menu/DevMenu';

/** The app with the dev services handed in, and the dev menu beside it. */
export function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment>();
  useEffect(() => void createDevEnvironment().then(setEnvironment), []);
  if (!environment) return null;
  return (
    <View style={styles.window}>
      <View style={styles.phone}>
        <App services={environment.services} />
      </View>
      <DevMenu environment={environment} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#E9E9EF' },
  phone: { flex: 1, maxWidth: 480, overflow: 'hidden' },
});
