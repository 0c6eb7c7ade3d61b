import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportCard } from '../../components/admin/ReportCard';
import { ResolveDialog, type Resolution } from '../../components/admin/ResolveDialog';
import { EmptyState, PagedList, Screen, StackHeader } from '../../components/ui';
import { useReportQueue } from '../../hooks/admin/useReportQueue';

export function AdminReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useReportQueue();
  const [resolution, setResolution] = useState<Resolution | null>(null);
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('admin.reports.title')} />}>
      <PagedList
        query={queue}
        keyExtractor={({ targetType, targetId }) => `${targetType}:${targetId}`}
        renderItem={({ item: target }) => (
          <ReportCard target={target} onAction={(action) => setResolution({ target, action })} />
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('admin.reports.empty')}
            message={t('admin.reports.emptyMessage')}
          />
        }
      />
      {resolution && <ResolveDialog {...resolution} onClose={() => setResolution(null)} />}
    </Screen>
  );
}
