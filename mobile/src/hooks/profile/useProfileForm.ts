import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { SCHOOL_NAME_MAX_LENGTH } from '../../components/schools/SchoolField';
import { Grade, Identity, Interest } from '../../services/api/generated';
import { createTextSchema } from '../../services/forms/textSchema';
import { useCurrentUser } from '../auth/useCurrentUser';

export const NICKNAME_MAX_LENGTH = 20;
export const MAX_INTEREST_COUNT = 5;

const profileSchema = z.object({
  nickname: createTextSchema(2, NICKNAME_MAX_LENGTH),
  identity: z
    .enum(Identity)
    .nullable()
    .pipe(z.enum(Identity, { error: () => t('profile.identityRequired') })),
  grade: z.enum(Grade).nullable(),
  school: createTextSchema(0, SCHOOL_NAME_MAX_LENGTH).transform((school) => school || null),
  targetExamIds: z.array(z.string()),
  interests: z.array(z.enum(Interest)).max(MAX_INTEREST_COUNT),
});

export type ProfileForm = UseFormReturn<
  z.input<typeof profileSchema>,
  unknown,
  z.output<typeof profileSchema>
>;

export function useProfileForm(): ProfileForm {
  const { nickname, identity, grade, school, targetExamIds, interests } = useCurrentUser();
  return useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { nickname, identity, grade, school: school ?? '', targetExamIds, interests },
  });
}
