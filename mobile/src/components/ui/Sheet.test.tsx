import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { Sheet, Text } from '.';

async function renderSheet({ isDirty }) {
  const onClose = jest.fn();
  await createTestApp().render(
    <>
      <Text>Behind</Text>
      <Sheet isVisible title="Form" isDirty={isDirty} onClose={onClose}>
        <Text>Inside</Text>
      </Sheet>
    </>,
  );
  return onClose;
}

it('closes at once when nothing was typed', async () => {
  const onClose = await renderSheet({ isDirty: false });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalled();
});

it('asks before it discards what was typed', async () => {
  const onClose = await renderSheet({ isDirty: true });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('hides the screen behind it from screen readers', async () => {
  await renderSheet({ isDirty: false });

  expect(screen.queryByText('Behind')).toBeNull();
});

it('is hidden from screen readers while a dialog covers it', async () => {
  await renderSheet({ isDirty: true });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await screen.findByText('Discard your changes?');
  expect(screen.queryByText('Inside')).toBeNull();
});

it('closes the keyboard of a field underneath', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet({ isDirty: false });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
