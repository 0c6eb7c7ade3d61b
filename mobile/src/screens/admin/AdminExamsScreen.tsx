import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentList } from '../../components/admin/ContentList';
import { ExamEditor } from '../../components/admin/ExamEditor';
import { useBilingualText } from '../../hooks/admin/useBilingualText';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { listCatalogueExamsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

export function AdminExamsScreen(): ReactElement {
  const { t } = useTranslation();
  const orderTexts = useBilingualText();
  const { formatDate } = useFormatters();
  const query = useInfiniteQuery({ ...listCatalogueExamsInfiniteOptions(), ...KEYSET_PAGING });
  return (
    <ContentList
      kind="exams"
      query={query}
      Editor={ExamEditor}
      describeItem={(exam) => ({
        ...orderTexts(exam.nameEn, exam.nameZh),
        tags: [
          formatDate(exam.date, 'dayMonthYear'),
          t(`exams.categories.${exam.category}`),
          ...(exam.dateStatus === 'estimated' ? [t('admin.exams.dateStatuses.estimated')] : []),
        ],
      })}
    />
  );
}
