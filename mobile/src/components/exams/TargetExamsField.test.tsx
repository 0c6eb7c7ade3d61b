import { fireEvent, screen } from '@testing-library/react-native';

import { buildExam } from '../../../../dev/testing/exams';
import { createTestApp } from '../../../../dev/testing/testApp';
import type { ExamResponse } from '../../services/api/generated';
import { TargetExamsField } from './TargetExamsField';

const onChange = jest.fn();

async function renderField(items: ExamResponse[], value: string[] = []) {
  const app = createTestApp();
  app.api.onGet(/^\/exams\?/).reply(200, { items, nextCursor: null });
  app.api.onGet('/exams/retired').reply(200, buildExam({ nameEn: 'Retired', isActive: false }));
  await app.render(<TargetExamsField value={value} onChange={onChange} />);
}

it('offers only upcoming catalogue exams', async () => {
  await renderField([
    buildExam({ id: 'past', date: '2027-01-10' }),
    buildExam({ id: 'personal', source: 'personal' }),
    buildExam(),
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Choose exams' }));
  fireEvent.press(await screen.findByRole('checkbox'));

  expect(onChange).toHaveBeenCalledWith(['gaokao']);
});

it('explains an empty catalogue', async () => {
  await renderField([]);

  fireEvent.press(screen.getByRole('button', { name: 'Choose exams' }));

  expect(await screen.findByText('No exams to choose yet')).toBeOnTheScreen();
});

it('names a deactivated target, which can be removed', async () => {
  await renderField([], ['retired']);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Retired' }));

  expect(onChange).toHaveBeenCalledWith([]);
});
