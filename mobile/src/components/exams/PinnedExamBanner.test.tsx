import { screen } from '@testing-library/react-native';

import { buildExam } from '../../../../dev/testing/exams';
import { createTestApp } from '../../../../dev/testing/testApp';
import { PinnedExamBanner } from './PinnedExamBanner';

async function renderBanner(date: string, endDate: string | null, language: 'en' | 'zh' = 'en') {
  const app = createTestApp();
  app.api.onGet('/exams/pinned').reply(200, { exam: buildExam({ date, endDate }) });
  await app.render(<PinnedExamBanner />, { language, user: { pinnedExamId: 'gaokao' } });
}

it.each([
  ['2027-01-21', null, '10 days to Gaokao'],
  ['2027-01-12', null, '1 day to Gaokao'],
  ['2027-01-11', null, 'Today Gaokao'],
  ['2027-01-10', '2027-01-11', 'Today Gaokao'],
])('on 11 January, an exam from %s to %s reads "%s"', async (date, endDate, expected) => {
  await renderBanner(date, endDate);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('gives way to the invitation once the exam has passed', async () => {
  await renderBanner('2027-01-10', null);

  expect(await screen.findByText('Pin your next exam')).toBeOnTheScreen();
});

it('uses the Chinese name in Chinese', async () => {
  await renderBanner('2027-01-21', null, 'zh');

  expect(await screen.findByText('10 天后迎来高考')).toBeOnTheScreen();
});
