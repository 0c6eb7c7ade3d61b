import RenderHTML, { type MixedStyleDeclaration } from '@native-html/render';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, useWindowDimensions } from 'react-native';

import { showErrorToast } from '../../store/toastStore';
import type { Palette } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { FONT_FAMILY, spacing } from '../../styles/tokens';
import { ConfirmDialog } from '../ui';

// The bundled font has no italic face, and iOS does not synthesise one.
const ITALIC_FONT_FAMILY = 'System';
const SYSTEM_FONTS = [FONT_FAMILY, ITALIC_FONT_FAMILY];
const TEXT_PROPS = { selectable: true, maxFontSizeMultiplier: 1.6 };

function createTagStyles(palette: Palette): Record<string, MixedStyleDeclaration> {
  const block = { marginTop: 0, marginBottom: spacing.md };
  const heading = {
    marginTop: spacing.sm,
    marginBottom: spacing.sm,
    fontSize: 19,
    lineHeight: 26,
    fontWeight: '700',
  } as const;
  const list = { ...block, paddingLeft: spacing.screen };
  return {
    body: { color: palette.text, fontFamily: FONT_FAMILY, fontSize: 16, lineHeight: 26 },
    p: block,
    h1: heading,
    h2: heading,
    h3: { ...heading, fontSize: 17 },
    em: { fontFamily: ITALIC_FONT_FAMILY },
    i: { fontFamily: ITALIC_FONT_FAMILY },
    ul: list,
    ol: list,
    li: { paddingLeft: spacing.xs, marginBottom: -spacing.sm },
    a: { color: palette.accent, textDecorationColor: palette.accent },
    blockquote: {
      ...block,
      marginHorizontal: 0,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: palette.accent,
      backgroundColor: palette.surfaceVariant,
    },
  };
}

/** Renders sanitised HTML as native text. A link shows its address before it opens. */
export const PostBody = memo(function PostBody({ html }: { html: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const [pressedUrl, setPressedUrl] = useState<string | null>(null);
  const source = useMemo(() => ({ html }), [html]);
  const tagStyles = useMemo(() => createTagStyles(palette), [palette]);
  const renderersProps = useMemo(
    () => ({ a: { onPress: (_event: unknown, url: string) => setPressedUrl(url) } }),
    [],
  );

  function openLink(): void {
    if (pressedUrl) Linking.openURL(pressedUrl).catch(showErrorToast);
    setPressedUrl(null);
  }

  return (
    <>
      <RenderHTML
        source={source}
        contentWidth={width - 2 * spacing.screen}
        tagsStyles={tagStyles}
        systemFonts={SYSTEM_FONTS}
        defaultTextProps={TEXT_PROPS}
        renderersProps={renderersProps}
      />
      <ConfirmDialog
        isVisible={pressedUrl !== null}
        title={t('posts.link.title')}
        message={t('posts.link.message', { url: pressedUrl })}
        confirmLabel={t('posts.link.open')}
        onConfirm={openLink}
        onCancel={() => setPressedUrl(null)}
      />
    </>
  );
});
