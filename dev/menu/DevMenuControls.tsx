import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';

import { lightPalette } from '../../mobile/src/styles/palette';

export function DevGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

interface DevButtonProps {
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export function DevButton({ label, isActive = false, onPress }: DevButtonProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress}>
      <Text style={[styles.control, isActive && styles.activeControl]}>{label}</Text>
    </Pressable>
  );
}

export function DevInput(props: TextInputProps): ReactElement {
  return <TextInput style={[styles.control, styles.input]} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', fontSize: 13, fontWeight: '700', color: lightPalette.text },
  control: {
    padding: 10,
    fontSize: 13,
    borderRadius: 10,
    color: lightPalette.text,
    backgroundColor: lightPalette.surface,
  },
  activeControl: { color: lightPalette.textInverse, backgroundColor: lightPalette.text },
  input: { width: 72 },
});
