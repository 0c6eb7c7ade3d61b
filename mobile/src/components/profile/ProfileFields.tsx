import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGrades } from '../../domain/profile/grades';
import {
  MAX_INTEREST_COUNT,
  NICKNAME_MAX_LENGTH,
  type ProfileForm,
} from '../../hooks/profile/useProfileForm';
import { Identity, Interest } from '../../services/api/generated';
import { showToast } from '../../store/toastStore';
import { TargetExamsField } from '../exams/TargetExamsField';
import { SchoolField } from '../schools/SchoolField';
import { Chip, ChipGroup, Column, FieldError, FieldLabel, FormTextField } from '../ui';

type FieldProps = Pick<ProfileForm, 'control'>;

export function ProfileFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <FormTextField
        hasVisibleLabel
        control={control}
        name="nickname"
        label={t('profile.nickname')}
        placeholder={t('profile.nicknameHint')}
        characterLimit={NICKNAME_MAX_LENGTH}
        autoCorrect={false}
      />
      <IdentityAndGradeFields control={control} />
      <Controller
        control={control}
        name="school"
        render={({ field, fieldState }) => (
          <SchoolField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="targetExamIds"
        render={({ field }) => <TargetExamsField value={field.value} onChange={field.onChange} />}
      />
      <InterestsField control={control} />
    </Column>
  );
}

function IdentityAndGradeFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field: identity, fieldState } = useController({ control, name: 'identity' });
  const { field: grade } = useController({ control, name: 'grade' });
  const grades = getGrades(identity.value);
  return (
    <>
      <Column gap="xs">
        <FieldLabel label={t('profile.identity')} />
        <ChipGroup>
          {Object.values(Identity).map((option) => (
            <Chip
              key={option}
              label={t(`profile.identities.${option}`)}
              isSelected={option === identity.value}
              onPress={() => {
                if (option !== identity.value) grade.onChange(null);
                identity.onChange(option);
              }}
            />
          ))}
        </ChipGroup>
        <FieldError message={fieldState.error?.message} />
      </Column>
      {grades.length > 0 && (
        <Column gap="xs">
          <FieldLabel label={t('profile.grade')} />
          <ChipGroup>
            {grades.map((option) => (
              <Chip
                key={option}
                label={t(`profile.grades.${option}`)}
                isSelected={option === grade.value}
                onPress={() => grade.onChange(option === grade.value ? null : option)}
              />
            ))}
          </ChipGroup>
        </Column>
      )}
    </>
  );
}

function InterestsField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'interests' }).field;

  function toggleInterest(interest: Interest): void {
    if (value.includes(interest)) onChange(value.filter((other) => other !== interest));
    else if (value.length < MAX_INTEREST_COUNT) onChange([...value, interest]);
    else showToast(t('profile.interestLimit', { max: MAX_INTEREST_COUNT }));
  }

  return (
    <Column gap="xs">
      <FieldLabel
        label={t('profile.interestsLabel', { count: value.length, max: MAX_INTEREST_COUNT })}
      />
      <ChipGroup>
        {Object.values(Interest).map((interest) => (
          <Chip
            key={interest}
            role="checkbox"
            label={t(`profile.interests.${interest}`)}
            isSelected={value.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
