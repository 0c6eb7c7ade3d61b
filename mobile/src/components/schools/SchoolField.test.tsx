import { fireEvent, screen } from '@testing-library/react-native';

import { listCallPayloads } from '../../../../dev/testing/partners';
import { createTestApp } from '../../../../dev/testing/testApp';
import { SchoolField } from './SchoolField';

const onChange = jest.fn();
const field = <SchoolField value="" onChange={onChange} />;

it('asks for no location until Near me is pressed', async () => {
  const app = createTestApp();
  await app.render(field);

  fireEvent.changeText(screen.getByLabelText('School (optional)'), 'Fudan');

  expect(listCallPayloads(app.controls, 'locationProvider.getCoarseLocation')).toEqual([]);
});

it('picks a nearby school', async () => {
  await createTestApp().render(field);

  fireEvent.press(screen.getByRole('button', { name: 'Near me' }));
  fireEvent.press(await screen.findByText('Tongji University'));

  expect(onChange).toHaveBeenLastCalledWith('Tongji University');
});

it('accepts any typed school after the location is denied', async () => {
  const app = createTestApp();
  app.actions.setPermissionDenied('location', true);
  await app.render(field);

  fireEvent.press(screen.getByRole('button', { name: 'Near me' }));
  await screen.findByText('Location is off for Deskmate. Type your school instead.');
  fireEvent.changeText(screen.getByLabelText('School (optional)'), 'Riverside School');

  expect(onChange).toHaveBeenLastCalledWith('Riverside School');
});

it("shows a listed school in the app's language", async () => {
  await createTestApp().render(<SchoolField value="Peking University" onChange={onChange} />, {
    language: 'zh',
  });

  expect(screen.getByDisplayValue('北京大学')).toBeOnTheScreen();
});
