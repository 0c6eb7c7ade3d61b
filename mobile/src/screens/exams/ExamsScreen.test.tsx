import { fireEvent, screen } from '@testing-library/react-native';

import { buildExam } from '../../../../dev/testing/exams';
import { createTestApp } from '../../../../dev/testing/testApp';
import { ExamsScreen } from './ExamsScreen';

const CPA = buildExam({ id: 'cpa', nameEn: 'CPA', category: 'accounting', date: '2027-08-28' });

async function renderExams() {
  const app = createTestApp();
  app.api.onGet('/exams/pinned').reply(200, { exam: null });
  app.api.onGet(/^\/exams\?cursor=next/).reply(200, { items: [CPA], nextCursor: null });
  app.api.onGet(/^\/exams\?/).reply(200, { items: [buildExam()], nextCursor: 'next' });
  await app.render(<ExamsScreen />);
  await screen.findByText('Gaokao');
  return app;
}

async function openEditor(name: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Add an exam' }));
  fireEvent.changeText(await screen.findByLabelText('Exam name'), name);
}

it('filters the exams of every page by category', async () => {
  await renderExams();

  fireEvent.press(screen.getByRole('radio', { name: 'Accounting' }));

  expect(screen.getByText('CPA')).toBeOnTheScreen();
  expect(screen.queryByText('Gaokao')).toBeNull();
});

it('asks for the date of a new exam', async () => {
  await renderExams();
  await openEditor('IELTS');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText("Choose the exam's date.")).toBeOnTheScreen();
});

it('shows why a date was refused and keeps the name', async () => {
  const app = await renderExams();
  app.api.onPost('/exams').reply(422, { code: 'exam_date_in_past', message: 'Past' });
  await openEditor('IELTS');

  fireEvent.press(screen.getByLabelText('11 January 2027'));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/That date has passed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('IELTS')).toBeOnTheScreen();
});
