import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/ui/useFormatters';
import { useClockValue } from '../../hooks/ui/useToday';
import type { UserPresence } from '../../services/api/generated';
import { getServerTime } from '../../services/api/serverTime';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../styles/createStyles';
import { radius } from '../../styles/tokens';
import { Row, Text } from '../ui';

/** A green line such as `Focusing for 18 min`. */
export function PresenceLabel({ presence }: { presence: UserPresence }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { formatDuration } = useFormatters();
  const minutes = useClockValue(() =>
    Math.floor((getServerTime(clock) - Date.parse(presence.since ?? '')) / 60_000),
  );
  const activity = presence.status === 'in_room' ? 'inRoom' : 'focusing';
  return (
    <Row gap="xs">
      <View style={styles.dot} />
      <Text variant="caption" color="success" style={styles.text}>
        {minutes >= 1
          ? t(`partners.presence.${activity}For`, { duration: formatDuration(minutes * 60) })
          : t(`partners.presence.${activity}Now`)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  dot: { width: 7, height: 7, borderRadius: radius.full, backgroundColor: palette.success },
  text: { flexShrink: 1 },
}));
