/** Counts Unicode code points after trimming, as the server does for every length limit. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}

/** Folds case, full-width forms and surrounding spaces, for search and comparison. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Extracts the digits of a typed or pasted code: `"１２３ 456"` becomes `"123456"`. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
