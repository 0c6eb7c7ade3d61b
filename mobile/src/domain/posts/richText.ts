export const RICH_TEXT_FORMATS = [
  'heading',
  'bold',
  'italic',
  'bulletList',
  'orderedList',
  'quote',
] as const;

export type RichTextFormat = (typeof RICH_TEXT_FORMATS)[number];

/** What the editor reports for a document with nothing in it. */
export const EMPTY_DOCUMENT_HTML = '<p></p>';

/** Counts the code points of the text in the editor's `html`, as the server's limit does. */
export function countTextLength(html: string): number {
  return Array.from(html.replace(/<[^>]*>/g, '').replace(/&\w+;/g, '&')).length;
}
