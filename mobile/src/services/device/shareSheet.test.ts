import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const runWithSystemDialog = jest.fn((task) => task());
const shareSheet = createShareSheet({ runWithSystemDialog });

it('shares a file from the cache directory, as a system dialog', async () => {
  await shareSheet.shareFile({ fileName: 'data.csv', mimeType: 'text/csv', content: '第3章' });

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('第3章');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/data.csv', { mimeType: 'text/csv' });
  expect(runWithSystemDialog).toHaveBeenCalledTimes(1);
});

it('shares a message, as a system dialog', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareMessage('Join with 123456');

  expect(share).toHaveBeenCalledWith({ message: 'Join with 123456' });
  expect(runWithSystemDialog).toHaveBeenCalledTimes(1);
});
