import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { ExactAlarmCard } from './ExactAlarmCard';

it('opens the exact alarm setting', async () => {
  const app = createTestApp();
  const openSettings = jest.spyOn(app.services.notifier, 'openExactAlarmSettings');
  await app.render(<ExactAlarmCard />);

  await fireEventAsync.press(screen.getByText('Get alerts on time'));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('is absent where the system has no such setting', async () => {
  const app = createTestApp();
  app.services.notifier.openExactAlarmSettings = null;

  await app.render(<ExactAlarmCard />);

  expect(screen.queryByText('Get alerts on time')).toBeNull();
});
