import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentList } from '../../components/admin/ContentList';
import { QuoteEditor } from '../../components/admin/QuoteEditor';
import { useBilingualText } from '../../hooks/admin/useBilingualText';
import { listQuotesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

export function AdminQuotesScreen(): ReactElement {
  const { t } = useTranslation();
  const orderTexts = useBilingualText();
  const query = useInfiniteQuery({ ...listQuotesInfiniteOptions(), ...KEYSET_PAGING });
  return (
    <ContentList
      kind="quotes"
      query={query}
      Editor={QuoteEditor}
      describeItem={(quote) => ({
        ...orderTexts(quote.textEn, quote.textZh),
        tags: [
          t(`admin.kinds.${quote.kind}`),
          orderTexts(quote.authorEn ?? '', quote.authorZh ?? '').title,
        ].filter(Boolean),
      })}
    />
  );
}
