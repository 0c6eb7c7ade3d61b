import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_WALLPAPERS } from '../../components/checkIns/WallpaperImage';
import { CardComposer } from '../../components/shareCard/CardComposer';
import { Screen, StackHeader } from '../../components/ui';
import { getCheckInClockTime, type CheckInRecord } from '../../domain/checkIns/checkInRecord';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCheckInContent } from '../../hooks/checkIns/useCheckInContent';
import { useFormatters } from '../../hooks/ui/useFormatters';

type CheckInShareScreenProps = StaticScreenProps<{ checkIn: CheckInRecord; streak: number }>;

export function CheckInShareScreen({ route }: CheckInShareScreenProps): ReactElement {
  const { checkIn, streak } = route.params;
  const { kind, localDate } = checkIn;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { nickname } = useCurrentUser();
  const { quote, wallpaper } = useCheckInContent(kind, localDate);
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('shareCard.title')} />}>
      <CardComposer
        content={{
          eyebrow: formatDate(localDate, 'fullDate'),
          headline: t(`checkIns.shareHeadlines.${kind}`, { time: getCheckInClockTime(checkIn) }),
          body: quote ? { kind: 'quote', ...quote } : undefined,
          footer:
            streak > 0 ? `${nickname} · ${t('checkIns.streak', { count: streak })}` : nickname,
        }}
        initialWallpaper={wallpaper?.bundledName ?? DEFAULT_WALLPAPERS[kind]}
        fileName={`deskmate-${kind}-${localDate}.png`}
      />
    </Screen>
  );
}
