import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

it('declares the MIME type on Android only, so that iOS keeps the extension', async () => {
  await shareFile('file:///cache/rose.dst', 'application/octet-stream');

  const expectedOptions = { ios: {}, android: { mimeType: 'application/octet-stream' } }[
    Platform.OS
  ];
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/rose.dst', expectedOptions);
});
