import { extractDigits } from '../text/textInput';

export const JOIN_CODE_LENGTH = 6;

/** Accepts typed digits, or a whole pasted invitation, whose first digits are its code. */
export function extractJoinCode(text: string): string {
  return extractDigits(text).slice(0, JOIN_CODE_LENGTH);
}

/** Groups the digits for reading aloud: `123 456`. */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function buildJoinLink(code: string): string {
  return `deskmate://co-study/${code}`;
}
