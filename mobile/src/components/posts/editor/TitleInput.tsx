import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { POST_TITLE_MAX_LENGTH } from '../../../domain/posts/postDraft';
import { countCodePoints } from '../../../domain/text/textInput';
import { createStyles } from '../../../styles/createStyles';
import { usePalette } from '../../../styles/theme';
import { FONT_FAMILY, sizes, spacing, typography } from '../../../styles/tokens';
import { Row, Text } from '../../ui';

const COUNTER_THRESHOLD = 60;

interface TitleInputProps {
  value: string;
  onChangeText: (title: string) => void;
  onSubmitEditing: () => void;
}

export function TitleInput(props: TitleInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const characterCount = countCodePoints(props.value);
  return (
    <Row gap="sm" style={styles.field}>
      <TextInput
        aria-label={t('posts.editor.title')}
        placeholder={t('posts.editor.title')}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accent}
        maxFontSizeMultiplier={1.3}
        enterKeyHint="next"
        style={styles.input}
        {...props}
      />
      {characterCount >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={characterCount > POST_TITLE_MAX_LENGTH ? 'error' : 'textSecondary'}
        >
          {characterCount} / {POST_TITLE_MAX_LENGTH}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  field: { borderBottomWidth: 1, borderBottomColor: palette.outline },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.sm,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: palette.text,
    fontFamily: FONT_FAMILY,
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
  },
}));
