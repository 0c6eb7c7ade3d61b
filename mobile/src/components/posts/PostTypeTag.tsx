import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostType } from '../../services/api/generated';
import { Tag } from '../ui';
import { POST_TYPE_APPEARANCE } from './postTypeAppearance';

export function PostTypeTag({ type }: { type: PostType }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`posts.types.${type}`)} tone={POST_TYPE_APPEARANCE[type].tone} />;
}
