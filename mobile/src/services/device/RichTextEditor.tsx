import { RichText } from '@10play/tentap-editor';
import type { ReactElement, Ref } from 'react';

import type { RichTextFormat } from '../../domain/posts/richText';
import type { Palette } from '../../styles/palette';
import { useRichTextBridge } from './useRichTextBridge';

export interface RichTextEditorHandle {
  toggleFormat(format: RichTextFormat): void;
  focus(): void;
  blur(): void;
}

/** The editor page reads `initialHtml`, `placeholder` and `colors` once, when it loads. */
export interface RichTextEditorProps {
  ref?: Ref<RichTextEditorHandle>;
  initialHtml: string;
  placeholder: string;
  accessibilityLabel: string;
  colors: Palette;
  onChange(html: string): void;
  /** Reports the formats that apply at the caret. */
  onActiveFormatsChange(formats: RichTextFormat[]): void;
}

/** A TipTap editor in a WebView. It fills its parent and scrolls its own content. */
export function RichTextEditor(props: RichTextEditorProps): ReactElement {
  const editor = useRichTextBridge(props);
  // The style sheet applies the system font scale, so Android's own text zoom stays at 100%.
  return <RichText editor={editor} textZoom={100} />;
}
