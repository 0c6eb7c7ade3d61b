import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInActions } from '../../components/checkIns/CheckInActions';
import { CheckInBackground } from '../../components/checkIns/CheckInBackground';
import { CheckInClock } from '../../components/checkIns/CheckInClock';
import { CheckInHeader } from '../../components/checkIns/CheckInHeader';
import { CheckInQuote } from '../../components/checkIns/CheckInQuote';
import { CheckInRetryCard } from '../../components/checkIns/CheckInRetryCard';
import { WeekMarks } from '../../components/checkIns/WeekMarks';
import { Column, DarkThemeScope, Screen, Skeleton } from '../../components/ui';
import {
  CHECK_IN_KINDS,
  DEFAULT_WINDOWS,
  getCheckInDate,
  getCurrentKind,
  type CheckInKind,
} from '../../domain/checkIns/windows';
import { useCheckInContent } from '../../hooks/checkIns/useCheckInContent';
import { useCheckInStatus } from '../../hooks/checkIns/useCheckInStatus';
import { useIsClockSkewed } from '../../hooks/checkIns/useIsClockSkewed';
import { useClockValue } from '../../hooks/ui/useToday';
import { getErrorMessage } from '../../services/api/errors';
import { radius, sizes } from '../../styles/tokens';

type CheckInScreenProps = StaticScreenProps<{ kind?: CheckInKind } | undefined>;

export function CheckInScreen({ route }: CheckInScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusQuery = useCheckInStatus();
  const skewQuery = useIsClockSkewed();
  const { data: status, error } = statusQuery;
  const isClockSkewed = skewQuery.data;
  const checkInDate = useClockValue(getCheckInDate);
  const windows = status?.windows ?? DEFAULT_WINDOWS;
  const currentKind = useClockValue((wallTime) => getCurrentKind(windows, wallTime));
  const kind = CHECK_IN_KINDS.find((option) => option === route.params?.kind) ?? currentKind;
  const { quote, wallpaper, isPending: isContentPending } = useCheckInContent(kind, checkInDate);

  function renderFooter(): ReactElement {
    if (error) {
      const message = getErrorMessage(error);
      return (
        <CheckInRetryCard title={t('checkIns.loadError')} message={message} query={statusQuery} />
      );
    }
    if (isClockSkewed) {
      const message = t('checkIns.errors.device_clock_skew');
      return (
        <CheckInRetryCard title={t('checkIns.wrongClock')} message={message} query={skewQuery} />
      );
    }
    if (!status) return <Skeleton height={sizes.button} borderRadius={radius.full} />;
    return (
      <Column gap="lg">
        <WeekMarks
          lastDate={checkInDate}
          markedDates={status.checkIns
            .filter((row) => row.kind === kind)
            .map((row) => row.localDate)}
          onOpenCalendar={() => navigation.navigate('CheckInCalendar')}
        />
        <CheckInActions status={status} kind={kind} />
      </Column>
    );
  }

  return (
    <DarkThemeScope>
      <Screen
        header={<CheckInHeader kind={kind} />}
        footer={renderFooter()}
        background={!isContentPending && <CheckInBackground kind={kind} wallpaper={wallpaper} />}
      >
        <Column fill justify="space-between" gap="lg">
          <CheckInClock />
          {quote && !error && !isClockSkewed && <CheckInQuote quote={quote} />}
        </Column>
      </Screen>
    </DarkThemeScope>
  );
}
