export const RICH_TEXT_FORMATS = [
  'heading',
  'bold',
  'italic',
  'bulletList',
  'orderedList',
  'quote',
] as const;

export type RichTextFormat = (typeof RICH_TEXT_FORMATS)[number];

/** Whether `html` holds any text, as opposed to only empty paragraphs and spaces. */
export function hasVisibleText(html: string): boolean {
  return html.replace(/<[^>]*>|&nbsp;/g, '').trim() !== '';
}
