import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addToLibrary,
  launchApp,
  openLibraryRow,
  pressButton,
  pressControl,
} from '../../../../../dev/drivers/appDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

const getThumbnail = () => screen.getByTestId('design-thumbnail', { includeHiddenElements: true });
const getThumbnailUri = () => getThumbnail().props.source.uri;

async function launchWithThumbnail() {
  const services = await launchApp();
  await addToLibrary(services, createDesignFile('rose.pes'));
  await waitFor(getThumbnail);
  return services;
}

function readThumbnailSignatures({ documents }) {
  return documents
    .listFileNames('thumbnails')
    .map((fileName) => [...documents.files.get(`thumbnails/${fileName}`).subarray(0, 4)]);
}

it('stores a PNG after the import', async () => {
  expect(readThumbnailSignatures(await launchWithThumbnail())).toEqual([PNG_SIGNATURE]);
});

it.each([
  ['missing', (files, path) => files.delete(path)],
  ['corrupt', (files, path) => files.set(path, Uint8Array.of(0))],
])('replaces a %s thumbnail when the image fails to load', async (_name, damageFile) => {
  const services = await launchWithThumbnail();
  const failedUri = getThumbnailUri();
  damageFile(
    services.documents.files,
    `thumbnails/${services.documents.listFileNames('thumbnails')[0]}`,
  );

  await fireEvent(getThumbnail(), 'error');

  await waitFor(() => expect(getThumbnailUri()).not.toBe(failedUri));
  expect(readThumbnailSignatures(services)).toEqual([PNG_SIGNATURE]);
});

it('rebuilds the thumbnail once for several fabric changes, on return to the Library', async () => {
  const services = await launchWithThumbnail();
  const initialUri = getThumbnailUri();
  await openLibraryRow('rose.pes');
  const readFile = jest.spyOn(services.documents, 'readFile');

  await pressButton('Fabric');
  await pressControl('radio', 'Black');
  await pressControl('radio', 'Denim');
  await pressButton('Done');
  await pressButton('Back');

  await waitFor(() => expect(getThumbnailUri()).not.toBe(initialUri));
  expect(readFile.mock.calls).toEqual([[expect.stringMatching(/^stitches/)]]);
});

it('finds the thumbnail and the design after the document directory has moved', async () => {
  const services = await launchWithThumbnail();
  const expectedUri = getThumbnailUri().replace(services.documents.rootUri, 'file:///moved');
  await screen.unmount();
  const movedServices = createFakeServices(services.createSnapshot());
  movedServices.documents.rootUri = 'file:///moved';

  await launchApp(movedServices);
  expect(getThumbnailUri()).toBe(expectedUri);

  await openLibraryRow('rose.pes');
  expect(screen.getByTestId('status-strip')).toHaveTextContent(/101 stitches/);
});

it('reads no stitch data at startup when the thumbnails are current', async () => {
  const services = await launchWithThumbnail();
  await screen.unmount();
  const restartedServices = createFakeServices(services.createSnapshot());
  const readFile = jest.spyOn(restartedServices.documents, 'readFile');

  await launchApp(restartedServices);

  expect(readFile).not.toHaveBeenCalled();
});
