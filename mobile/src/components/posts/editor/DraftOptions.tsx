import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostDraft } from '../../../domain/posts/postDraft';
import { useCategories, useCategoryName } from '../../../hooks/posts/useCategories';
import type { UpdateDraft } from '../../../hooks/posts/usePostDraft';
import type { CategoryResponse } from '../../../services/api/generated';
import { Chip, ChipRow } from '../../ui';
import { POST_TYPE_APPEARANCE } from '../postTypeAppearance';
import { PostTypeSheet } from '../PostTypeSheet';
import { CategorySheet } from './CategorySheet';

interface DraftOptionsProps {
  draft: PostDraft;
  /** The edited post's category, which may have been deactivated since. */
  publishedCategory: CategoryResponse | undefined;
  onChange: UpdateDraft;
}

/** The category and type of a draft. */
export function DraftOptions({
  draft,
  publishedCategory,
  onChange,
}: DraftOptionsProps): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const categories = [...(useCategories().data ?? []), publishedCategory];
  const category = categories.find((item) => item?.id === draft.categoryId);
  const [openSheet, setOpenSheet] = useState<'category' | 'type' | null>(null);
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon="pricetag-outline"
          trailingIcon="chevron-down"
          label={category ? getCategoryName(category) : t('posts.category')}
          onPress={() => setOpenSheet('category')}
        />
        <Chip
          role="button"
          icon={POST_TYPE_APPEARANCE[draft.type].icon}
          trailingIcon="chevron-down"
          label={t(`posts.types.${draft.type}`)}
          onPress={() => setOpenSheet('type')}
        />
      </ChipRow>
      {openSheet === 'category' && (
        <CategorySheet
          categoryId={draft.categoryId}
          onChange={(categoryId) => onChange({ categoryId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <PostTypeSheet
        isVisible={openSheet === 'type'}
        value={draft.type}
        onChange={(type = draft.type) => onChange({ type })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
