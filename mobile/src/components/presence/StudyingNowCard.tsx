import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UserPresence } from '../../services/api/generated';
import { spacing } from '../../styles/tokens';
import { LandscapeHeader } from '../partners/LandscapeHeader';
import { UserRow } from '../partners/UserRow';
import { Button, Card, Column } from '../ui';
import { PresenceLabel } from './PresenceLabel';

interface StudyingNowCardProps {
  presences: UserPresence[];
  onOpenUser: (userId: string) => void;
}

export function StudyingNowCard({ presences, onOpenUser }: StudyingNowCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = presences.length === 0;
  return (
    <Card hasPadding={false} testID="studying-now">
      <LandscapeHeader
        palette={isEmpty ? 'night' : 'dawn'}
        title={
          isEmpty
            ? t('partners.presence.nobody')
            : t('partners.presence.summary', { count: presences.length })
        }
      />
      <Column gap="lg" style={styles.content}>
        {presences.map((presence) => (
          <UserRow
            key={presence.user.id}
            user={presence.user}
            detail={<PresenceLabel presence={presence} />}
            onPress={() => onOpenUser(presence.user.id)}
          />
        ))}
        <Button
          variant="tonal"
          icon="people-outline"
          label={t('partners.presence.coStudy')}
          onPress={() => navigation.navigate('CoStudy', {})}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
