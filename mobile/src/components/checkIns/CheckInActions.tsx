import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { getCheckInClockTime } from '../../domain/checkIns/checkInRecord';
import type { CheckInKind } from '../../domain/checkIns/windows';
import { useCreateCheckIn } from '../../hooks/checkIns/useCheckInMutations';
import { useCheckInState } from '../../hooks/checkIns/useCheckInState';
import type { CheckInStatus } from '../../services/api/generated';
import { durations, sizes } from '../../styles/tokens';
import { Button, Column, IconButton, Row, Text } from '../ui';
import { InactiveCheckInButton } from './InactiveCheckInButton';
import { KIND_ICONS } from './kindIcons';

interface CheckInActionsProps {
  status: CheckInStatus;
  kind: CheckInKind;
}

/** The check-in button in each of its states, and the line under it. */
export function CheckInActions({ status, kind }: CheckInActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { window, isOpen, checkIn } = useCheckInState(status, kind);
  const createCheckIn = useCreateCheckIn();
  const doneLabel = checkIn && t('checkIns.doneAt', { time: getCheckInClockTime(checkIn) });

  function renderButton(): ReactElement {
    if (!isOpen) {
      const label = t('checkIns.opens', { time: window.start });
      return <InactiveCheckInButton icon="time-outline" label={label} />;
    }
    if (doneLabel) return <InactiveCheckInButton icon="checkmark" label={doneLabel} />;
    return (
      <Button
        icon={KIND_ICONS[kind]}
        label={t(`checkIns.actions.${kind}`)}
        isLoading={createCheckIn.isPending}
        onPress={() => createCheckIn.mutate(kind)}
      />
    );
  }

  const captionParts = [
    isOpen && !checkIn && t('checkIns.openUntil', { time: window.end }),
    !isOpen && doneLabel,
    t('checkIns.streak', { count: status.streak }),
  ];
  return (
    <Column gap="md">
      <Row gap="sm">
        <Column fill>{renderButton()}</Column>
        {checkIn && (
          <Animated.View entering={ZoomIn.duration(durations.medium)}>
            <IconButton
              variant="filled"
              size={sizes.button}
              icon="share-outline"
              label={t('common.actions.share')}
              onPress={() =>
                navigation.navigate('CheckInShare', { checkIn, streak: status.streak })
              }
            />
          </Animated.View>
        )}
      </Row>
      <Text variant="caption" align="center" aria-live="polite">
        {captionParts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
