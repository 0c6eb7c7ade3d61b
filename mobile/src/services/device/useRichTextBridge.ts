import {
  BlockquoteBridge,
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  PlaceholderBridge,
  useBridgeState,
  useEditorBridge,
  type BridgeState,
  type EditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useImperativeHandle, useState } from 'react';
import { PixelRatio } from 'react-native';

import { RICH_TEXT_FORMATS, type RichTextFormat } from '../../domain/posts/richText';
import type { RichTextEditorProps } from './RichTextEditor';
import { createRichTextStyleSheet } from './richTextStyleSheet';

type EditorOptions = NonNullable<Parameters<typeof useEditorBridge>[0]>;

interface FormatCommand {
  isActive(state: BridgeState): boolean;
  toggle(editor: EditorBridge): void;
}

const FORMAT_COMMANDS: Record<RichTextFormat, FormatCommand> = {
  heading: {
    isActive: (state) => state.headingLevel !== undefined,
    toggle: (editor) => editor.toggleHeading(2),
  },
  bold: { isActive: (state) => state.isBoldActive, toggle: (editor) => editor.toggleBold() },
  italic: { isActive: (state) => state.isItalicActive, toggle: (editor) => editor.toggleItalic() },
  bulletList: {
    isActive: (state) => state.isBulletListActive,
    toggle: (editor) => editor.toggleBulletList(),
  },
  orderedList: {
    isActive: (state) => state.isOrderedListActive,
    toggle: (editor) => editor.toggleOrderedList(),
  },
  quote: {
    isActive: (state) => state.isBlockquoteActive,
    toggle: (editor) => editor.toggleBlockquote(),
  },
};

/** Names the editable element for screen readers once the page has created it. */
function createLabelBridge(accessibilityLabel: string): BridgeExtension {
  return new BridgeExtension({
    forceName: 'accessibilityLabel',
    onEditorMessage: ({ type }: { type: string }, editor) => {
      if (type === 'editor-ready') {
        const label = JSON.stringify(accessibilityLabel);
        editor.injectJS(
          `document.querySelector('.ProseMirror')?.setAttribute('aria-label', ${label}); true;`,
        );
      }
      return false;
    },
  });
}

/** Enables only the markup that the server's allow list keeps, so pasted text looks as it will post. */
function createEditorOptions(props: RichTextEditorProps): EditorOptions {
  const { colors, placeholder, accessibilityLabel, initialHtml } = props;
  const styleSheet = createRichTextStyleSheet(colors, PixelRatio.getFontScale(), placeholder);
  return {
    initialContent: initialHtml,
    disableColorHighlight: true,
    theme: { webview: { backgroundColor: colors.background } },
    bridgeExtensions: [
      BlockquoteBridge,
      BoldBridge,
      BulletListBridge,
      HardBreakBridge,
      HeadingBridge.configureExtension({ levels: [1, 2, 3] }),
      HistoryBridge,
      ItalicBridge,
      LinkBridge,
      OrderedListBridge,
      PlaceholderBridge,
      CoreBridge.configureCSS(styleSheet),
      createLabelBridge(accessibilityLabel),
    ],
  };
}

/** Connects `props` to a TenTap bridge, which the caller attaches to the view that hosts the page. */
export function useRichTextBridge(props: RichTextEditorProps): EditorBridge {
  const { ref, onChange, onActiveFormatsChange } = props;
  const [options] = useState(() => createEditorOptions(props));
  const editor: EditorBridge = useEditorBridge({
    ...options,
    onChange: () => void editor.getHTML().then(onChange),
  });
  const state = useBridgeState(editor);

  useEffect(() => {
    onActiveFormatsChange(
      RICH_TEXT_FORMATS.filter((format) => FORMAT_COMMANDS[format].isActive(state)),
    );
  }, [state, onActiveFormatsChange]);

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) => FORMAT_COMMANDS[format].toggle(editor),
    focus: () => editor.focus('end'),
    blur: () => editor.blur(),
  }));

  return editor;
}
