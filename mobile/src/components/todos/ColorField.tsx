import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TODO_COLORS, type TodoColor } from '../../domain/todos/todo';
import { todoColors } from '../../styles/palette';
import { radius, sizes } from '../../styles/tokens';
import { Column, FieldLabel, Row, Touchable } from '../ui';

interface ColorFieldProps {
  value: TodoColor;
  onChange: (color: TodoColor) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('todos.editor.color');
  return (
    <Row role="radiogroup" aria-label={label}>
      <Column fill>
        <FieldLabel label={label} />
      </Column>
      {TODO_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          aria-label={t(`todos.colors.${color}`)}
          style={styles.target}
          onPress={() => onChange(color)}
        >
          {color === value && <View style={[styles.ring, { borderColor: todoColors[color] }]} />}
          <View style={[styles.swatch, { backgroundColor: todoColors[color] }]} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', inset: 3, borderWidth: 2, borderRadius: radius.full },
  swatch: { width: 28, height: 28, borderRadius: radius.full },
});
