import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ContentList } from '../../components/admin/ContentList';
import { CategoryEditor } from '../../components/admin/CategoryEditor';
import { Tag } from '../../components/ui';
import { useBilingualText } from '../../hooks/admin/useBilingualText';
import { listAdminCategoriesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

export function AdminCategoriesScreen(): ReactElement {
  const orderTexts = useBilingualText();
  const query = useInfiniteQuery({ ...listAdminCategoriesInfiniteOptions(), ...KEYSET_PAGING });
  return (
    <ContentList
      kind="categories"
      query={query}
      Editor={CategoryEditor}
      describeItem={(category) => ({
        ...orderTexts(category.nameEn, category.nameZh),
        leading: <Tag label={String(category.position)} style={{ alignSelf: 'center' }} />,
      })}
    />
  );
}
