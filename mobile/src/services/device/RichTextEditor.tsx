import { RichText } from '@10play/tentap-editor';
import { useState, type ReactElement, type Ref } from 'react';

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
  const [crashCount, setCrashCount] = useState(0);
  return <EditorPage key={crashCount} {...props} onCrash={() => setCrashCount(crashCount + 1)} />;
}

/** The system can end the page's process in the background, which leaves the WebView blank. */
function EditorPage({
  onCrash,
  ...props
}: RichTextEditorProps & { onCrash(): void }): ReactElement {
  const editor = useRichTextBridge(props);
  return (
    <RichText
      editor={editor}
      // The style sheet applies the system font scale, so Android's own text zoom stays at 100%.
      textZoom={100}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
