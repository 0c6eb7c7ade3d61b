import type { Palette } from '../../styles/palette';

const BODY_FONT_SIZE = 16;

/** Builds the CSS of the editor page, which mirrors how a published post is rendered. */
export function createRichTextStyleSheet(
  colors: Palette,
  fontScale: number,
  placeholder: string,
): string {
  return `
    html, body { background: ${colors.background}; }
    .ProseMirror {
      box-sizing: border-box;
      padding: 10px 20px 24px;
      color: ${colors.text};
      caret-color: ${colors.accent};
      font: ${BODY_FONT_SIZE * fontScale}px/1.6 -apple-system, Roboto, Arial, sans-serif;
      overflow-wrap: anywhere;
    }
    .ProseMirror p { margin: 0 0 0.7em; }
    .ProseMirror li p { margin-bottom: 0.25em; }
    .ProseMirror h1, .ProseMirror h2, .ProseMirror h3 {
      margin: 0.8em 0 0.35em;
      font-size: 1.2em;
      line-height: 1.35;
    }
    .ProseMirror h3 { font-size: 1.05em; }
    .ProseMirror > :first-child { margin-top: 0; }
    .ProseMirror ul, .ProseMirror ol { margin: 0 0 0.7em; padding-left: 1.4em; }
    .ProseMirror a { color: ${colors.accent}; }
    .ProseMirror blockquote {
      margin: 0 0 0.7em;
      padding-left: 14px;
      border-left: 3px solid ${colors.accent};
      color: ${colors.textSecondary};
    }
    .ProseMirror .is-editor-empty:first-child::before {
      content: ${JSON.stringify(placeholder)};
      color: ${colors.textSecondary};
    }
  `;
}
