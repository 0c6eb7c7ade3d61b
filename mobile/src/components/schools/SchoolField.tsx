import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findSchool, getStoredSchoolName, suggestSchools } from '../../domain/schools/schools';
import { useLanguage } from '../../hooks/ui/useLanguage';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles/tokens';
import { Banner, Button, Column, ListCard, ListRow, Text, TextField } from '../ui';

export const SCHOOL_NAME_MAX_LENGTH = 80;

const SUGGESTION_PAGE_SIZE = 5;

interface SchoolFieldProps {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** A free text field, with suggestions from the bundled list. The location stays on the phone. */
export function SchoolField({ value, onChange, error }: SchoolFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { locationProvider } = useServices();
  const location = useMutation({ mutationFn: () => locationProvider.getCoarseLocation() });
  // Null until the learner types or asks for nearby schools, and again after a pick.
  const [query, setQuery] = useState<string | null>(null);
  const [shownCount, setShownCount] = useState(SUGGESTION_PAGE_SIZE);

  const text = query ?? findSchool(value)?.name[language] ?? value;
  const origin = location.data?.status === 'found' ? location.data.coordinates : null;
  const suggestions = query === null ? [] : suggestSchools(findSchool(query) ? '' : query, origin);
  const locationStatus = location.isError ? 'unavailable' : location.data?.status;

  function changeText(typedName: string): void {
    setQuery(typedName);
    setShownCount(SUGGESTION_PAGE_SIZE);
    onChange(getStoredSchoolName(typedName));
  }

  function pickSchool(storedName: string): void {
    Keyboard.dismiss();
    setQuery(null);
    onChange(storedName);
  }

  return (
    <Column gap="sm">
      <TextField
        hasVisibleLabel
        label={t('schools.label')}
        placeholder={t('schools.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        characterLimit={SCHOOL_NAME_MAX_LENGTH}
        value={text}
        error={error}
        onChangeText={changeText}
        trailing={
          <Button
            variant="text"
            size="small"
            icon="navigate-outline"
            label={t('schools.nearMe')}
            isLoading={location.isPending}
            style={{ marginRight: spacing.sm }}
            onPress={() => location.mutate(undefined, { onSuccess: () => setQuery(text) })}
          />
        }
      />
      {locationStatus && locationStatus !== 'found' && (
        <Banner icon="location-outline" message={t(`schools.location.${locationStatus}`)} />
      )}
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.slice(0, shownCount).map(({ name, cityName }) => (
            <ListRow
              key={name.en}
              icon="school-outline"
              title={name[language]}
              subtitle={cityName[language]}
              trailing={null}
              onPress={() => pickSchool(name.en)}
            />
          ))}
          {suggestions.length > shownCount && (
            <Button
              variant="text"
              size="small"
              label={t('schools.more')}
              onPress={() => setShownCount(shownCount + SUGGESTION_PAGE_SIZE)}
            />
          )}
        </ListCard>
      )}
      <Text variant="caption" color="textSecondary">
        {t('schools.privacy')}
      </Text>
    </Column>
  );
}
