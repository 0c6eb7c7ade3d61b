import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { overlayColors } from '../../styles/palette';
import { spacing } from '../../styles/tokens';
import { Landscape } from '../illustrations/Landscape';
import { Text } from '../ui';

interface LandscapeHeaderProps extends Pick<ComponentProps<typeof Landscape>, 'palette'> {
  title: string;
}

/** The illustrated top of a card. */
export function LandscapeHeader({ palette, title }: LandscapeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Landscape palette={palette} />
      <LinearGradient
        colors={[overlayColors.transparent, overlayColors.scrim]}
        style={styles.scrim}
      />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 72 },
  header: { flexGrow: 1, minHeight: 132, justifyContent: 'flex-end', padding: spacing.lg },
  title: { color: overlayColors.text },
});
