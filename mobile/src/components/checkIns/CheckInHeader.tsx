import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckInKind } from '../../domain/checkIns/windows';
import { BackButton, IconButton, Row } from '../ui';
import { CheckInKindTabs } from './CheckInKindTabs';

/** The tab is a route parameter, so that a reminder can select it on a screen that is open. */
export function CheckInHeader({ kind }: { kind: CheckInKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="space-between">
      <BackButton variant="overlay" />
      <CheckInKindTabs
        value={kind}
        onChange={(selectedKind) => navigation.navigate('CheckIn', { kind: selectedKind })}
      />
      <IconButton
        variant="overlay"
        icon="trophy-outline"
        label={t('checkIns.rankings.title')}
        onPress={() => navigation.navigate('CheckInRankings', { board: kind })}
      />
    </Row>
  );
}
