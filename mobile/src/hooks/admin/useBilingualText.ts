import { useLanguage } from '../ui/useLanguage';

/** Returns a function that orders two translations with the admin's own language first. */
export function useBilingualText(): (
  english: string,
  chinese: string,
) => { title: string; subtitle: string } {
  const language = useLanguage();
  return (english, chinese) =>
    language === 'zh'
      ? { title: chinese, subtitle: english }
      : { title: english, subtitle: chinese };
}
