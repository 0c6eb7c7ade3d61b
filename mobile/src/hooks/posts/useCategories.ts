import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CategoryResponse } from '../../services/api/generated';
import { listCategoriesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { useLanguage } from '../ui/useLanguage';

const MAX_CATEGORY_COUNT = 100;

export function useCategories(): UseQueryResult<CategoryResponse[], unknown> {
  return useQuery({
    ...listCategoriesOptions({ query: { limit: MAX_CATEGORY_COUNT } }),
    ...PERSISTED_QUERY,
    select: (page) => page.items,
  });
}

export function useCategoryName(): (category: CategoryResponse) => string {
  const language = useLanguage();
  return (category) => (language === 'zh' ? category.nameZh : category.nameEn);
}
