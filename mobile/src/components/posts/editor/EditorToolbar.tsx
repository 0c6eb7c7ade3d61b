import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RICH_TEXT_FORMATS, type RichTextFormat } from '../../../domain/posts/richText';
import { createStyles } from '../../../styles/createStyles';
import { usePalette } from '../../../styles/theme';
import { radius, sizes, spacing } from '../../../styles/tokens';
import { Icon, Row, Touchable } from '../../ui';
import { FormatIcon } from './FormatIcon';

interface EditorToolbarProps {
  activeFormats: RichTextFormat[];
  isPickingImages: boolean;
  onToggleFormat: (format: RichTextFormat) => void;
  onAddImages: () => void;
}

export function EditorToolbar({
  activeFormats,
  isPickingImages,
  onToggleFormat,
  onAddImages,
}: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row role="toolbar" justify="space-evenly" style={styles.toolbar}>
      <Touchable
        aria-label={t('posts.images.add')}
        disabled={isPickingImages}
        style={styles.button}
        onPress={onAddImages}
      >
        <Icon name="image-outline" size={23} color="accent" />
      </Touchable>
      {RICH_TEXT_FORMATS.map((format) => {
        const isActive = activeFormats.includes(format);
        return (
          <Touchable
            key={format}
            role="checkbox"
            aria-checked={isActive}
            aria-label={t(`posts.editor.formats.${format}`)}
            style={[styles.button, isActive && styles.activeButton]}
            onPress={() => onToggleFormat(format)}
          >
            <FormatIcon format={format} color={isActive ? palette.accent : palette.text} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  toolbar: { paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: palette.outline },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  activeButton: { backgroundColor: palette.accentContainer },
}));
