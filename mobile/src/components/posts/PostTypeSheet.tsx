import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { POST_TYPES } from '../../domain/posts/postDraft';
import type { PostType } from '../../services/api/generated';
import { OptionSheet } from '../ui';
import { POST_TYPE_APPEARANCE } from './postTypeAppearance';

interface PostTypeSheetProps {
  isVisible: boolean;
  /** Adds "All types", whose value is undefined. */
  hasAllOption?: boolean;
  value: PostType | undefined;
  onChange: (type: PostType | undefined) => void;
  onClose: () => void;
}

export function PostTypeSheet({ hasAllOption, ...sheetProps }: PostTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  const allOption = {
    value: undefined,
    label: t('posts.feed.allTypes'),
    icon: 'apps-outline',
  } as const;
  const typeOptions = POST_TYPES.map((type) => ({
    value: type,
    label: t(`posts.types.${type}`),
    subtitle: t(`posts.typeHints.${type}`),
    icon: POST_TYPE_APPEARANCE[type].icon,
  }));
  return (
    <OptionSheet
      title={t('posts.type')}
      options={hasAllOption ? [allOption, ...typeOptions] : typeOptions}
      {...sheetProps}
    />
  );
}
