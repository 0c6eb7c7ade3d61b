import { CheckInCalendarScreen } from '../../screens/checkIns/CheckInCalendarScreen';
import { CheckInRankingsScreen } from '../../screens/checkIns/CheckInRankingsScreen';
import { CheckInScreen } from '../../screens/checkIns/CheckInScreen';
import { CheckInSettingsScreen } from '../../screens/checkIns/CheckInSettingsScreen';
import { CheckInShareScreen } from '../../screens/checkIns/CheckInShareScreen';
import { ReminderSettingsScreen } from '../../screens/reminders/ReminderSettingsScreen';

export const checkInRoutes = {
  CheckIn: { screen: CheckInScreen, linking: 'check-in' },
  CheckInCalendar: { screen: CheckInCalendarScreen, linking: 'check-in/calendar' },
  CheckInRankings: { screen: CheckInRankingsScreen, linking: 'check-in/rankings' },
  CheckInShare: { screen: CheckInShareScreen, linking: null },
  CheckInSettings: { screen: CheckInSettingsScreen, linking: 'settings/check-in' },
  ReminderSettings: { screen: ReminderSettingsScreen, linking: 'settings/reminders' },
};
