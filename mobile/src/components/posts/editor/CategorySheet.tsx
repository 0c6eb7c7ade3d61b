import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategories, useCategoryName } from '../../../hooks/posts/useCategories';
import { Chip, ChipGroup, QueryView, Sheet, Skeleton, Text } from '../../ui';

interface CategorySheetProps {
  categoryId: string | null;
  onChange: (categoryId: string) => void;
  onClose: () => void;
}

export function CategorySheet({ categoryId, onChange, onClose }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useCategories();
  const getCategoryName = useCategoryName();
  return (
    <Sheet isVisible title={t('posts.category')} onClose={onClose}>
      <QueryView query={query} skeleton={<Skeleton height={120} />}>
        {(categories) => (
          <ChipGroup>
            {categories.length === 0 && (
              <Text color="textSecondary">{t('posts.editor.noCategories')}</Text>
            )}
            {categories.map((category) => (
              <Chip
                key={category.id}
                label={getCategoryName(category)}
                isSelected={category.id === categoryId}
                onPress={() => {
                  onClose();
                  onChange(category.id);
                }}
              />
            ))}
          </ChipGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
