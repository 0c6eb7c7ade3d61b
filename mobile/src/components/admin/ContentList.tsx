import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  Icon,
  IconButton,
  PagedList,
  Row,
  Screen,
  StackHeader,
  Tag,
  Text,
  type IconName,
} from '../ui';

export const CONTENT_ICONS = {
  exams: 'calendar-outline',
  quotes: 'chatbox-ellipses-outline',
  wallpapers: 'image-outline',
  categories: 'pricetags-outline',
} satisfies Record<string, IconName>;

export type ContentKind = keyof typeof CONTENT_ICONS;

export interface ContentEditorProps<Item> {
  /** Null for a new item. */
  item: Item | null;
  onClose: () => void;
}

interface ContentDescription {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  tags?: string[];
}

interface ContentListProps<Item> {
  kind: ContentKind;
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  describeItem: (item: Item) => ContentDescription;
  Editor: ComponentType<ContentEditorProps<Item>>;
}

/** A whole screen that lists one kind of curated content, and opens its editor. */
export function ContentList<Item extends { id: string; isActive?: boolean }>({
  kind,
  query,
  describeItem,
  Editor,
}: ContentListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ item: Item | null } | null>(null);
  const addAction = { label: t(`admin.${kind}.add`), onPress: () => setEditing({ item: null }) };
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t(`admin.${kind}.title`)}
          actions={<IconButton variant="filled" icon="add" {...addAction} />}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ContentCard
            {...describeItem(item)}
            isActive={item.isActive !== false}
            onPress={() => setEditing({ item })}
          />
        )}
        emptyState={
          <EmptyState
            icon={CONTENT_ICONS[kind]}
            title={t(`admin.${kind}.empty`)}
            message={t(`admin.${kind}.description`)}
            action={addAction}
          />
        }
      />
      {editing && <Editor item={editing.item} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

function ContentCard({
  title,
  subtitle,
  leading,
  tags = [],
  isActive,
  onPress,
}: ContentDescription & { isActive: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <Column fill gap="sm">
          <Column>
            <Text variant="bodyStrong" color={isActive ? 'text' : 'textSecondary'}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
          {(tags.length > 0 || !isActive) && (
            <Row wrap gap="xs">
              {!isActive && (
                <Tag tone="warning" icon="eye-off-outline" label={t('admin.inactive')} />
              )}
              {tags.map((tag) => (
                <Tag key={tag} label={tag} />
              ))}
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Row>
    </Card>
  );
}
