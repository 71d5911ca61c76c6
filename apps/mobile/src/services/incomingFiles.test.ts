import { MAX_ARCHIVE_BYTE_SIZE } from '@tambour/formats';
import { Platform } from 'react-native';

import { fakeDisk } from '../../../../dev/fakes/fakeExpoFileSystem';
import { deleteStaleCopies } from './incomingCopies';
import { subscribeToIncomingFiles } from './incomingFiles';

/** What the native modules keep until it is cleared. */
const mockNative = { url: null, payloads: [], urlListeners: new Set() };

jest.mock('expo-file-system', () => jest.requireActual('../../../../dev/fakes/fakeExpoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNative.url,
  clearInitialURL: () => (mockNative.url = null),
  addEventListener: (_, listener) => {
    mockNative.urlListeners.add(listener);
    return { remove: () => mockNative.urlListeners.delete(listener) };
  },
}));
// The functions that make HTTP requests are absent, so calling one fails the test.
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => {
    if (jest.requireActual('react-native').Platform.OS === 'ios') throw new Error('No app group.');
    return mockNative.payloads;
  },
  clearSharedPayloads: () => (mockNative.payloads = []),
}));

const INBOX_URI = 'file:///app/documents/Inbox';
const PROVIDER_URI = 'content://mail/attachments';
const BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => {
  jest.useFakeTimers();
  fakeDisk.reset();
  Object.assign(mockNative, { url: null, payloads: [], urlListeners: new Set() });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function emitUrl(url) {
  for (const listener of mockNative.urlListeners) listener({ url });
}

function openUrl(url) {
  mockNative.url = url;
  emitUrl(url);
}

function sharePayloads(...payloads) {
  mockNative.payloads = payloads;
  emitUrl('app.tambour.mobile://expo-sharing');
}

function createFilePayload(name) {
  return { shareType: 'file', value: fakeDisk.addEntry(PROVIDER_URI, name, BYTES) };
}

/** Subscribes, runs `action`, unsubscribes, and returns the files of each delivery. */
async function collectDeliveries(action = () => undefined) {
  const deliveries = [];
  const unsubscribe = subscribeToIncomingFiles((files) => deliveries.push(files));
  action();
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();
  return deliveries;
}

describe.each([
  ['iOS "Open in"', 'ios', (name) => openUrl(fakeDisk.addEntry(INBOX_URI, name, BYTES))],
  ['Android VIEW', 'android', (name) => openUrl(fakeDisk.addEntry(PROVIDER_URI, name, BYTES))],
  ['Android SEND', 'android', (name) => sharePayloads(createFilePayload(name))],
])('%s', (_, platform, sendFile) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('delivers the file that launched the app, with its name and bytes', async () => {
    sendFile('Röse 100%.pes');

    const deliveries = await collectDeliveries();

    expect(deliveries).toMatchObject([[{ name: 'Röse 100%.pes', byteSize: 3 }]]);
    expect(await deliveries[0][0].readBytes()).toEqual(BYTES);
  });

  it('delivers a file while the app is running', async () => {
    expect(await collectDeliveries(() => sendFile('rose.pes'))).toMatchObject([
      [{ name: 'rose.pes' }],
    ]);
  });

  it('does not repeat the launch file to a later subscription', async () => {
    sendFile('rose.pes');
    await collectDeliveries();

    expect(await collectDeliveries()).toEqual([]);
  });

  it('does not repeat a later file to a later subscription', async () => {
    await collectDeliveries(() => sendFile('rose.pes'));

    expect(await collectDeliveries()).toEqual([]);
  });

  it('keeps the launch file readable through the startup cleanup', async () => {
    sendFile('rose.pes');
    deleteStaleCopies();
    const [[file]] = await collectDeliveries();

    jest.runAllTimers();

    expect(await file.readBytes()).toEqual(BYTES);
  });

  it('removes its copy at the next start', async () => {
    const [[file]] = await collectDeliveries(() => sendFile('rose.pes'));

    deleteStaleCopies();

    await expect(file.readBytes()).rejects.toThrow('Unable to open');
  });
});

describe('Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('delivers a SEND_MULTIPLE as one batch, files of the same name included', async () => {
    sharePayloads(...['rose.dst', 'rose.dst', 'rose.edr'].map(createFilePayload));

    expect(await collectDeliveries()).toMatchObject([
      [{ name: 'rose.dst' }, { name: 'rose.dst' }, { name: 'rose.edr' }],
    ]);
  });

  it('reports an unreadable file through readBytes, and still delivers the others', async () => {
    sharePayloads(
      { shareType: 'file', value: `${PROVIDER_URI}/revoked` },
      createFilePayload('a.dst'),
    );

    const [[unreadableFile, readableFile]] = await collectDeliveries();

    await expect(unreadableFile.readBytes()).rejects.toThrow('Unable to open');
    expect(await readableFile.readBytes()).toEqual(BYTES);
  });

  it("leaves the sender's file in place", async () => {
    const uri = fakeDisk.addEntry(PROVIDER_URI, 'rose.pes', BYTES);

    await collectDeliveries(() => openUrl(uri));

    expect(fakeDisk.entries.has(uri)).toBe(true);
  });

  it('does not copy a file above the largest size limit', async () => {
    openUrl(fakeDisk.addEntry(PROVIDER_URI, 'film.mp4', { length: MAX_ARCHIVE_BYTE_SIZE + 1 }));

    expect(await collectDeliveries()).toMatchObject([[{ byteSize: MAX_ARCHIVE_BYTE_SIZE + 1 }]]);
    expect(fakeDisk.entries.size).toBe(1);
  });

  it.each([
    [
      'a shared link',
      () => sharePayloads({ shareType: 'url', value: 'https://example.com/a.pes' }),
    ],
    ['shared text', () => sharePayloads({ shareType: 'text', value: 'file: see attachment' })],
    ['a URL that is no file', () => openUrl('app.tambour.mobile://library')],
  ])('ignores %s', async (_, send) => {
    expect(await collectDeliveries(send)).toEqual([]);
  });
});

describe('stale copies', () => {
  it.each([INBOX_URI, 'file:///app/cache/DocumentPicker'])('are removed from %s', (parentUri) => {
    fakeDisk.addEntry(parentUri, 'old.pes', BYTES);

    deleteStaleCopies();
    jest.runAllTimers();

    expect(fakeDisk.entries.size).toBe(0);
  });

  it('do not include a file that reaches the Inbox after the start', () => {
    deleteStaleCopies();
    const uri = fakeDisk.addEntry(INBOX_URI, 'new.pes', BYTES);

    jest.runAllTimers();

    expect(fakeDisk.entries.has(uri)).toBe(true);
  });
});
