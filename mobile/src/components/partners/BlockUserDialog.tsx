import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlock } from '../../hooks/partners/useBlock';
import type { UserSummary } from '../../services/api/generated';
import { ConfirmDialog } from '../ui';

interface BlockUserDialogProps {
  /** Null hides the dialog. */
  user: UserSummary | null;
  onBlocked: () => void;
  onCancel: () => void;
}

export function BlockUserDialog({
  user,
  onBlocked,
  onCancel,
}: BlockUserDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const block = useBlock();
  if (!user) return null;
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('partners.block.title', { name: user.nickname })}
      message={t('partners.block.message')}
      confirmLabel={t('partners.block.action')}
      isLoading={block.isPending}
      onConfirm={() => block.mutate({ user, isBlocked: true }, { onSuccess: onBlocked })}
      onCancel={onCancel}
    />
  );
}
