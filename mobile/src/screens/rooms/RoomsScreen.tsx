import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateRoomSheet } from '../../components/rooms/CreateRoomSheet';
import { JoinByCodeSheet } from '../../components/rooms/JoinByCodeSheet';
import { RoomCard } from '../../components/rooms/RoomCard';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  ListSkeleton,
  PagedList,
  Screen,
  TabHeader,
} from '../../components/ui';
import { ROOM_POLL_INTERVAL_MS } from '../../domain/rooms/roomRules';
import { useExamName } from '../../hooks/exams/useExamName';
import { useIsScreenVisible } from '../../hooks/rooms/useIsScreenVisible';
import type { RoomFilter, RoomSummary } from '../../services/api/generated';
import { listRoomsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

type RoomsScreenProps = StaticScreenProps<{ examId?: string } | undefined>;

const FILTERS: RoomFilter[] = ['all', 'myExams', 'partners', 'notFull'];

export function RoomsScreen({ route }: RoomsScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const examId = route.params?.examId ?? null;
  const examName = useExamName(examId);
  const [filter, setFilter] = useState<RoomFilter>('all');
  const [sheet, setSheet] = useState<'create' | 'code' | null>(null);
  const query = useInfiniteQuery({
    ...listRoomsInfiniteOptions({ query: examId ? { examId } : { filter } }),
    ...KEYSET_PAGING,
    subscribed: useIsScreenVisible(),
    refetchInterval: ROOM_POLL_INTERVAL_MS,
  });

  function selectFilter(nextFilter: RoomFilter): void {
    navigation.dispatch(CommonActions.setParams({ examId: undefined }));
    setFilter(nextFilter);
  }

  function openPreview(room: RoomSummary, options?: { code?: string; isNew?: boolean }): void {
    setSheet(null);
    navigation.navigate('RoomPreview', { room, ...options });
  }

  const header = (
    <>
      <TabHeader
        title={t('rooms.list.title')}
        actions={
          <>
            <IconButton
              icon="keypad-outline"
              label={t('rooms.code.title')}
              onPress={() => setSheet('code')}
            />
            <IconButton
              variant="filled"
              icon="add"
              label={t('rooms.create.title')}
              onPress={() => setSheet('create')}
            />
          </>
        }
      />
      <ChipRow>
        {examId && (
          <Chip
            role="button"
            isSelected
            trailingIcon="close"
            label={examName ?? t('rooms.create.exam')}
            onPress={() => selectFilter('all')}
          />
        )}
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`rooms.list.filters.${option}`)}
            isSelected={!examId && option === filter}
            onPress={() => selectFilter(option)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        query={query}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => <RoomCard room={item} onJoin={() => openPreview(item)} />}
        errorTitle={t('rooms.list.errorTitle')}
        skeleton={<ListSkeleton variant="cards" />}
        emptyState={
          <EmptyState
            icon="videocam-outline"
            title={t(`rooms.list.empty.${examId ? 'exam' : filter}`)}
            message={t('rooms.list.empty.message')}
            action={{
              label: t('rooms.list.empty.action'),
              icon: 'add',
              onPress: () => setSheet('create'),
            }}
          />
        }
      />
      {sheet === 'create' && (
        <CreateRoomSheet
          initialExamId={examId}
          onCreated={(room) => openPreview(room, { isNew: true })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'code' && (
        <JoinByCodeSheet
          onFound={(room, code) => openPreview(room, { code })}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
