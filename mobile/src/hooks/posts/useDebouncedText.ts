import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `text` once typing has paused. Clearing the text takes effect at once. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), text ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}
