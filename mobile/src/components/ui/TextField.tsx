import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import { countCodePoints } from '../../domain/text/textInput';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { createStyles } from '../../styles/createStyles';
import { usePalette } from '../../styles/theme';
import { FONT_FAMILY, radius, sizes, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  /** The accessible label. It is also the placeholder, unless `hasVisibleLabel` is set. */
  label: string;
  hasVisibleLabel?: boolean;
  value: string;
  icon?: IconName;
  error?: string;
  /** Shows a counter while typing. Longer text is kept, so that pasting loses nothing. */
  characterLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hasVisibleLabel = false,
  icon,
  error,
  characterLimit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isDark = useTheme().dark;
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value);
  const isOverLimit = characterLimit !== undefined && characterCount > characterLimit;
  const hasCounter = characterLimit !== undefined && (isFocused || isOverLimit);
  return (
    <Column style={styles.container}>
      {hasVisibleLabel && <FieldLabel label={label} />}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={hasVisibleLabel ? undefined : label}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {hasCounter && (
          <Text
            variant="caption"
            color={isOverLimit ? 'error' : 'textSecondary'}
            style={inputProps.multiline && styles.multilineCounter}
          >
            {characterCount} / {characterLimit}
          </Text>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="textSecondary">
      {label}
    </Text>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}

const useStyles = createStyles((palette) => ({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    color: palette.text,
  },
  multilineInput: { minHeight: 80, maxHeight: 180, paddingVertical: 14, textAlignVertical: 'top' },
  multilineCounter: { position: 'absolute', right: spacing.md, bottom: 2 },
  trailing: { marginRight: -spacing.md },
}));
