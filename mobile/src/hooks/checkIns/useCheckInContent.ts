import { useQuery } from '@tanstack/react-query';

import type { CheckInKind } from '../../domain/checkIns/windows';
import type { LocalDate } from '../../domain/dates/localDate';
import type { WallpaperResponse } from '../../services/api/generated';
import { getDailyContentOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useLanguage } from '../ui/useLanguage';

export interface LocalizedQuote {
  text: string;
  author?: string;
}

interface CheckInContent {
  isPending: boolean;
  quote: LocalizedQuote | null;
  wallpaper: WallpaperResponse | null;
}

/** The date's quote and wallpaper. Each is null if the server has none or cannot be reached. */
export function useCheckInContent(kind: CheckInKind, localDate: LocalDate): CheckInContent {
  const isChinese = useLanguage() === 'zh';
  const { data, isPending } = useQuery(getDailyContentOptions({ query: { localDate } }));
  const { quote = null, wallpaper = null } = data?.[kind] ?? {};
  return {
    isPending,
    wallpaper,
    quote: quote && {
      text: isChinese ? quote.textZh : quote.textEn,
      author: (isChinese ? quote.authorZh : quote.authorEn) ?? undefined,
    },
  };
}
