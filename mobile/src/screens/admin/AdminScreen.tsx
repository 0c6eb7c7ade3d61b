import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTENT_ICONS } from '../../components/admin/ContentList';
import {
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/ui';
import { useReportQueue } from '../../hooks/admin/useReportQueue';

const CONTENT_ROUTES = [
  { kind: 'exams', routeName: 'AdminExams' },
  { kind: 'quotes', routeName: 'AdminQuotes' },
  { kind: 'wallpapers', routeName: 'AdminWallpapers' },
  { kind: 'categories', routeName: 'AdminCategories' },
] as const;

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useReportQueue();
  const targetCount = queue.data?.pages.flatMap(({ items }) => items).length;
  return (
    <Screen header={<StackHeader title={t('admin.title')} />} onRefresh={queue.refetch}>
      <OfflineBanner message={t('admin.offline')} />
      <SectionHeader variant="label" title={t('admin.moderation')} />
      <ListCard>
        <ListRow
          icon="flag-outline"
          title={t('admin.reports.title')}
          subtitle={t('admin.reports.description')}
          value={targetCount ? `${targetCount}${queue.hasNextPage ? '+' : ''}` : undefined}
          onPress={() => navigation.navigate('AdminReports')}
        />
        <ListRow
          icon="ban-outline"
          title={t('admin.suspensions.title')}
          subtitle={t('admin.suspensions.description')}
          onPress={() => navigation.navigate('AdminSuspensions')}
        />
      </ListCard>
      <SectionHeader variant="label" title={t('admin.content')} />
      <ListCard>
        {CONTENT_ROUTES.map(({ kind, routeName }) => (
          <ListRow
            key={kind}
            icon={CONTENT_ICONS[kind]}
            title={t(`admin.${kind}.title`)}
            subtitle={t(`admin.${kind}.description`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
