import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategories, useCategoryName } from '../../hooks/posts/useCategories';
import type { FeedFilter } from '../../hooks/posts/useFeed';
import { Chip, ChipRow, IconButton, Row, SearchField, TabHeader } from '../ui';
import { POST_TYPE_APPEARANCE } from './postTypeAppearance';
import { PostTypeSheet } from './PostTypeSheet';

const SEARCH_MAX_LENGTH = 100;

interface FeedHeaderProps {
  /** Its `search` is undefined while the search field is closed. */
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedHeader({ filter, onChange }: FeedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories().data ?? [];
  const getCategoryName = useCategoryName();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const { type, search } = filter;
  const isSearchOpen = search !== undefined;

  return (
    <>
      <TabHeader
        title={t('common.tabs.Notes')}
        actions={
          <>
            <IconButton
              icon={isSearchOpen ? 'close' : 'search-outline'}
              label={t(isSearchOpen ? 'posts.feed.closeSearch' : 'posts.feed.search')}
              onPress={() => onChange({ ...filter, search: isSearchOpen ? undefined : '' })}
            />
            <IconButton
              icon="options-outline"
              variant={type ? 'tonal' : 'outline'}
              label={t('posts.feed.filter')}
              onPress={() => setIsChoosingType(true)}
            />
            <IconButton
              icon="create-outline"
              variant="filled"
              label={t('posts.feed.write')}
              onPress={() => navigation.navigate('PostEditor', {})}
            />
          </>
        }
      />
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('posts.feed.search')}
          maxLength={SEARCH_MAX_LENGTH}
          value={search}
          onChangeText={(text) => onChange({ ...filter, search: text })}
        />
      )}
      <ChipRow>
        <Chip
          label={t('posts.feed.all')}
          isSelected={!filter.mine && !filter.categoryId}
          onPress={() => onChange({ type, search })}
        />
        <Chip
          label={t('posts.feed.mine')}
          isSelected={filter.mine}
          onPress={() => onChange({ type, search, mine: true })}
        />
        {categories.map((category) => (
          <Chip
            key={category.id}
            label={getCategoryName(category)}
            isSelected={category.id === filter.categoryId}
            onPress={() => onChange({ type, search, categoryId: category.id })}
          />
        ))}
      </ChipRow>
      {type && (
        <Row>
          <Chip
            role="button"
            icon={POST_TYPE_APPEARANCE[type].icon}
            trailingIcon="close"
            label={t(`posts.types.${type}`)}
            aria-label={t('posts.feed.removeFilter', { name: t(`posts.types.${type}`) })}
            onPress={() => onChange({ ...filter, type: undefined })}
          />
        </Row>
      )}
      <PostTypeSheet
        hasAllOption
        isVisible={isChoosingType}
        value={type}
        onChange={(chosenType) => onChange({ ...filter, type: chosenType })}
        onClose={() => setIsChoosingType(false)}
      />
    </>
  );
}
