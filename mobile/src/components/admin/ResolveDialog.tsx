import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdminMutation } from '../../hooks/admin/useAdminMutation';
import {
  resolveReports,
  type ModerationAction,
  type ReportedTarget,
} from '../../services/api/generated';
import { showErrorToast, showToast } from '../../store/toastStore';
import { ConfirmDialog } from '../ui';

export interface Resolution {
  target: ReportedTarget;
  action: ModerationAction;
}

/** Says what an action will do to its target, and resolves the reports on confirmation. */
export function ResolveDialog({
  target,
  action,
  onClose,
}: Resolution & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const path = { target_type: target.targetType, target_id: target.targetId };
  const resolution = useAdminMutation<void>(() => resolveReports({ path, body: { action } }));
  const dialogKey = action === 'restore' && !target.isHidden ? 'keep' : action;
  const values = {
    nickname: target.author.nickname,
    removal: t(`admin.reports.removals.${target.targetType}`),
  };
  return (
    <ConfirmDialog
      isVisible
      isDestructive={action !== 'restore'}
      isLoading={resolution.isPending}
      title={t(`admin.reports.dialogs.${dialogKey}.title`, values)}
      message={t(`admin.reports.dialogs.${dialogKey}.message`, values)}
      confirmLabel={t(`admin.reports.${dialogKey}`)}
      onCancel={onClose}
      onConfirm={() =>
        resolution.mutate(undefined, {
          onSuccess: () => showToast(t('admin.reports.resolved')),
          onError: showErrorToast,
          onSettled: onClose,
        })
      }
    />
  );
}
