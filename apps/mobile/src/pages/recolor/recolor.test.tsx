import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../../../dev/drivers/appDriver';
import {
  launchOnPage,
  listStepTitles,
  pressIsacordThread,
  THREAD_SEARCH_LABEL,
} from '../../../../../dev/drivers/threadDriver';
import { injectWriteFault } from '../../../../../dev/fakes/injectWriteFault';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { PREVIEW_ONLY_FILE } from '../../../../../dev/fixtures/inspectionFixtures';
import { createAppliqueFile } from '../../../../../dev/fixtures/threadFixtures';

const ROSE = createDesignFile('rose.pes', { threadHexes: ['#FF0000', '#00FF00', '#FF0000'] });
const LOGO = createDesignFile('logo.dst', { threadHexes: ['#FF0000', '#00FF00', '#0000FF'] });

const listPreviewUris = () =>
  screen
    .getAllByTestId('step-preview-layer', { includeHiddenElements: true })
    .map((layer) => layer.props.source.uri);

async function launchOnStep(stepNumber, file = ROSE) {
  const services = await launchOnPage('Info', file);
  await pressButton(new RegExp(`^Step ${stepNumber},`));
  return services;
}

async function saveColors() {
  await pressButton('Save colors');
  await screen.findByText('Design Info');
}

async function saveBlueStep() {
  await enterText('Custom color', '00f');
  await saveColors();
}

describe('scope', () => {
  it('changes this step only by default', async () => {
    await launchOnStep(1);

    await saveBlueStep();

    expect(listStepTitles()).toEqual(['#0000FF', '#00FF00', '#FF0000']);
  });

  it('changes every step of this color on request', async () => {
    await launchOnStep(1);

    await pressIsacordThread('radio', '0020');
    await pressControl('radio', 'Every step of this color');
    await saveColors();

    expect(listStepTitles()).toEqual(['0020 Black', '#00FF00', '0020 Black']);
  });

  it('restores the other steps when narrowed again', async () => {
    await launchOnStep(1);
    await pressControl('radio', 'Every step of this color');
    await pressIsacordThread('radio', '0020');

    await pressControl('radio', 'This step only');
    await saveColors();

    expect(listStepTitles()).toEqual(['0020 Black', '#00FF00', '#FF0000']);
  });

  it('is not asked for a color that one step has', async () => {
    await launchOnStep(2);

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'This step only' })).toBeNull();
  });
});

describe('steps', () => {
  it('sets all the colors of a DST with one save', async () => {
    await launchOnStep(1, LOGO);

    await pressControl('radio', 'White');
    await pressButton('Next step');
    await pressIsacordThread('radio', '1703');
    await pressButton('Next step');
    await saveBlueStep();

    expect(listStepTitles()).toEqual(['#FFFFFF', '1703 Poppy', '#0000FF']);
  });

  it('does not go to a machine function', async () => {
    await launchOnStep(2, createAppliqueFile());

    expect(screen.getByRole('button', { name: 'Previous step' })).toBeDisabled();
  });

  it('shows a different picture for each step, even of the same color', async () => {
    await launchOnStep(1);
    await waitFor(() => expect(listPreviewUris()).toHaveLength(2));
    const firstStepUri = listPreviewUris()[1];

    await pressButton('Next step');
    await pressButton('Next step');

    await waitFor(() => expect(listPreviewUris()).toHaveLength(2));
    expect(listPreviewUris()[1]).not.toBe(firstStepUri);
  });
});

describe('suggestions', () => {
  it('follow a typed color', async () => {
    await launchOnStep(2);

    await enterText('Custom color', '#FF0000');

    expect(screen.getByRole('radio', { name: '1703 Poppy, Isacord Polyester' })).toBeOnTheScreen();
  });

  it('put the chart of an earlier step first in a search', async () => {
    await launchOnStep(1, LOGO);
    await pressIsacordThread('radio', '1703');
    await pressButton('Next step');

    await enterText(THREAD_SEARCH_LABEL, 'black');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Isacord Polyester/);
  });
});

describe('saving', () => {
  it('replaces the thumbnail', async () => {
    const { documents } = await launchOnStep(1);
    const readThumbnails = () =>
      documents
        .listFileNames('thumbnails')
        .map((name) => documents.files.get(`thumbnails/${name}`));
    await waitFor(() => expect(readThumbnails()).toHaveLength(1));
    const [previousBytes] = readThumbnails();

    await saveBlueStep();

    await waitFor(() => expect(readThumbnails()).not.toContainEqual(previousBytes));
    expect(readThumbnails()).toHaveLength(1);
  });

  it('asks before leaving with unsaved colors', async () => {
    await launchOnStep(1);
    await pressControl('radio', 'Blue');

    await pressButton('Back');
    await pressButton('Discard');

    expect(listStepTitles()[0]).toBe('#FF0000');
  });

  it('keeps the page and its colors when the write fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const services = await launchOnStep(1);
    await pressControl('radio', 'Blue');
    injectWriteFault(services, 'kill', 0);

    await pressButton('Save colors');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
    warn.mockRestore();
  });

  it('recolors a thread of a preview-only design', async () => {
    await launchOnStep(2, PREVIEW_ONLY_FILE);

    await saveBlueStep();

    expect(listStepTitles()[1]).toBe('#0000FF');
  });
});

it('returns one step to its file color', async () => {
  await launchOnStep(1);
  await pressControl('radio', 'Every step of this color');
  await saveBlueStep();

  await pressButton(/^Step 3,/);
  await pressButton('Use file color');
  await saveColors();

  expect(listStepTitles()).toEqual(['#0000FF', '#00FF00', '#FF0000']);
});
