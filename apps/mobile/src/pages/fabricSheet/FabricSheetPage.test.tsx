import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  openInViewer,
  pressButton,
  pressControl,
} from '../../../../../dev/drivers/appDriver';
import { getCanvasFabricHex } from '../../../../../dev/drivers/canvasDriver';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';

const INVALID_MESSAGE = /^Enter 3 or 6 characters/;

let services;

beforeEach(async () => {
  services = await launchApp();
  await openInViewer(services, createDesignFile('rose.pes'));
});

afterEach(() => jest.restoreAllMocks());

const getField = () => screen.getByLabelText('Custom color');

async function openSheet() {
  await pressButton('Fabric');
  await waitFor(() =>
    expect(screen.getAllByTestId('fabric-weave', { includeHiddenElements: true })).toHaveLength(8),
  );
}

it('offers the eight presets, with Cream selected', async () => {
  await openSheet();

  const names = screen.getAllByRole('radio').map((swatch) => swatch.props.accessibilityLabel);
  expect(names).toEqual(['White', 'Black', 'Denim', 'Khaki', 'Navy', 'Red', 'Grey', 'Cream']);
  expect(screen.getByRole('radio', { name: 'Cream' })).toBeChecked();
});

it('renders each swatch once', async () => {
  const writeFile = jest.spyOn(services.temporaryFiles, 'writeFile');
  await openSheet();
  await pressButton('Done');

  await openSheet();

  expect(writeFile).toHaveBeenCalledTimes(8);
});

it('still works with flat colors when the swatches cannot be written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.temporaryFiles, 'writeFile').mockRejectedValue(new Error('No space left.'));
  await pressButton('Fabric');
  await waitFor(() => expect(warn).toHaveBeenCalledTimes(8));

  await pressControl('radio', 'Navy');

  expect(getCanvasFabricHex()).toBe('#1C2745');
});

it('saves the fabric for the open design only', async () => {
  await openSheet();
  await pressControl('radio', 'Red');
  await pressButton('Done');
  await pressButton('Back');

  await openInViewer(services, createDesignFile('tulip.pes', { widthMm: 50 }));

  expect(getCanvasFabricHex()).toBe('#F1E8D4');
});

describe('custom color', () => {
  beforeEach(openSheet);

  it.each([
    ['#1F7A8C', '#1F7A8C'],
    ['1f7a8c', '#1F7A8C'],
    ['#aBc', '#AABBCC'],
    [' 0f0 ', '#00FF00'],
  ])('applies "%s" as %s while the sheet is open', async (text, expectedHex) => {
    await enterText('Custom color', text);

    expect(getCanvasFabricHex()).toBe(expectedHex);
  });

  it.each(['blue', '#1234567'])(
    'explains why "%s" is invalid and keeps the fabric',
    async (text) => {
      await enterText('Custom color', text);

      expect(screen.getByText(INVALID_MESSAGE)).toBeOnTheScreen();
      expect(getCanvasFabricHex()).toBe('#F1E8D4');
    },
  );

  it('reports an incomplete value only after the field is left', async () => {
    await enterText('Custom color', '#1F7A');
    expect(screen.queryByText(INVALID_MESSAGE)).toBeNull();

    await fireEvent(getField(), 'blur');
    expect(screen.getByText(INVALID_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps typed text that equals a preset', async () => {
    await enterText('Custom color', 'fff');

    expect(getField()).toHaveDisplayValue('fff');
  });

  it('is cleared by choosing a preset', async () => {
    await enterText('Custom color', 'blue');

    await pressControl('radio', 'Khaki');

    expect(getField()).toHaveDisplayValue('');
  });

  it('is shown when the sheet opens again', async () => {
    await enterText('Custom color', 'abc');
    await pressButton('Done');

    await openSheet();

    expect(getField()).toHaveDisplayValue('#AABBCC');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});
