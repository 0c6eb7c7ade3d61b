import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { ErrorBoundary, Text } from '.';

it('renders the children again after a crash and a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const getLabel = jest.fn(() => {
    throw new Error('render failed');
  });
  const Label = () => <Text>{getLabel()}</Text>;
  await createTestApp().render(
    <ErrorBoundary>
      <Label />
    </ErrorBoundary>,
  );
  getLabel.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
