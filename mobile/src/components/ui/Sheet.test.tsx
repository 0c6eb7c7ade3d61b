import { fireEvent, screen } from '@testing-library/react-native';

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
