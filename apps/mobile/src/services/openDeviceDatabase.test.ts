import { openDatabaseSync } from 'expo-sqlite';

import { openDeviceDatabase } from './openDeviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

it('opens the file name under which released versions store the Library', () => {
  openDeviceDatabase();

  expect(openDatabaseSync).toHaveBeenCalledWith('tambour.db');
});

it('binds parameters as one array, which expo-sqlite reads as positional', () => {
  const connection = { runSync: jest.fn() };
  openDatabaseSync.mockReturnValue(connection);

  openDeviceDatabase().run('UPDATE designs SET hoop_id = ? WHERE id = ?', [null, 'a']);

  expect(connection.runSync).toHaveBeenCalledWith('UPDATE designs SET hoop_id = ? WHERE id = ?', [
    null,
    'a',
  ]);
});
