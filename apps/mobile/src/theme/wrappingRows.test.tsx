import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  addToLibrary,
  launchApp,
  openInViewer,
  pressButton,
  selectMenuItem,
} from '../../../../dev/drivers/appDriver';
import { createDamagedFile, createDesignFile } from '../../../../dev/fixtures/designFixtures';

const getStyle = (element) => StyleSheet.flatten(element.props?.style) ?? {};

/** The styles of the children whose size Yoga ignores when it decides where a row wraps. */
function listIgnoredChildStyles() {
  return screen.container
    .queryAll((element) => getStyle(element).flexWrap === 'wrap')
    .map((row) =>
      row.children
        .map(getStyle)
        .filter((style) => style.flex || style.flexGrow || style.flexShrink),
    )
    .filter((styles) => styles.length === 1 && styles[0].flexGrow && styles[0].flexShrink)
    .flat();
}

it('lets the rows of the Viewer and its banner wrap under Yoga', async () => {
  await openInViewer(await launchApp(), createDamagedFile('rose.dst'));

  expect(listIgnoredChildStyles()).toEqual([]);
});

it('lets the rows of the Export page wrap under Yoga', async () => {
  await openInViewer(await launchApp(), createDesignFile('rose.pes'));

  await pressButton('Export');
  await screen.findByRole('button', { name: 'More formats' });

  expect(listIgnoredChildStyles()).toEqual([]);
});

it('lets the rows of the Library and Settings wrap under Yoga', async () => {
  await addToLibrary(await launchApp(), createDesignFile('rose.pes'));

  await selectMenuItem('Settings');

  expect(listIgnoredChildStyles()).toEqual([]);
});
