import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  openInViewer,
  openLibraryRow,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../../dev/drivers/appDriver';
import {
  chooseHoop,
  enterCustomHoop,
  getHoopRowName,
  openOwnedHoops,
  returnToLibrary,
} from '../../../../../dev/drivers/hoopDriver';
import { OVERSIZE_FILE } from '../../../../../dev/fixtures/inspectionFixtures';

const ROW_NAME = getHoopRowName('Magnetic');

let services;

beforeEach(async () => {
  services = await launchApp();
  await openOwnedHoops();
});

afterEach(() => jest.restoreAllMocks());

async function addHoop(width, height) {
  await enterCustomHoop('Magnetic', width, height);
  await pressButton('Save hoop');
}

const findHoopRow = () => screen.findByRole('button', { name: ROW_NAME });

describe('adding', () => {
  it('accepts a decimal comma and keeps the hoop after a restart', async () => {
    await addHoop('120,5', '170');

    await restartApp(services);
    await openOwnedHoops();

    expect(await findHoopRow()).toHaveTextContent(/120\.5 × 170 mm/);
  });

  it('accepts inches', async () => {
    await enterCustomHoop('Magnetic', '5.5', '8');
    await pressControl('radio', 'in');
    await pressButton('Save hoop');

    expect(await findHoopRow()).toHaveTextContent(/139\.7 × 203\.2 mm/);
  });

  it('checks designs against the chosen shape', async () => {
    await enterCustomHoop('Magnetic', '120', '120');
    await pressControl('radio', 'Oval or round');
    await pressButton('Save hoop');
    await returnToLibrary();

    await openInViewer(services, OVERSIZE_FILE);
    await chooseHoop('Magnetic');

    expect(screen.getByText('Design exceeds hoop by 35.6 × 35.6 mm')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await enterCustomHoop('  ', '100', '100');
    await pressButton('Save hoop');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it.each(['', 'wide', '9.9', '901'])(
    'refuses the width "%s" and states the limits',
    async (width) => {
      await addHoop(width, '100');

      expect(screen.getByText('Enter 10 to 900 mm.')).toBeOnTheScreen();
    },
  );

  it('states the limits in inches', async () => {
    await enterCustomHoop('Magnetic', '100', '5');
    await pressControl('radio', 'in');
    await pressButton('Save hoop');

    expect(screen.getByText('Enter 0.4 to 35.4 in.')).toBeOnTheScreen();
  });

  it('keeps the form and says so when the write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await enterCustomHoop('Magnetic', '100', '100');
    jest.spyOn(services.database, 'run').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    await pressButton('Save hoop');

    expect(await screen.findByText(/Couldn't save this change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Magnetic');
  });
});

describe('real sewing field', () => {
  it('replaces a nominal 5 × 7 in by exactly 130 × 180 mm', async () => {
    await enterCustomHoop('Magnetic', '5', '7');
    await pressControl('radio', 'in');

    await pressButton('Use 5.12 × 7.09 in');
    await pressButton('Save hoop');

    expect(await findHoopRow()).toHaveTextContent(/130 × 180 mm/);
  });

  it('is pointed out when 4 × 4 is typed as millimeters', async () => {
    await enterCustomHoop('Magnetic', '4', '4');

    expect(screen.getByText('Hoops sold as this size usually sew 100 × 100 mm')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('changes the hoop instead of adding one', async () => {
    await addHoop('100', '100');

    await pressButton(ROW_NAME);
    await enterText('Height', '150');
    await pressButton('Save hoop');

    expect(await findHoopRow()).toHaveTextContent(/100 × 150 mm/);
  });

  it('does not round a size that was only displayed in inches', async () => {
    await addHoop('100.1', '100');

    await pressButton(ROW_NAME);
    await pressControl('radio', 'in');
    await pressButton('Save hoop');

    expect(await findHoopRow()).toHaveTextContent(/100\.1 × 100 mm/);
  });
});

describe('leaving', () => {
  it('asks first and keeps the typed text', async () => {
    await enterCustomHoop('Magnetic', '100', '');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Magnetic');
  });

  it('does not ask when nothing was typed', async () => {
    await pressButton('Add a custom hoop');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'My hoops' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the hoop when the confirmation is canceled', async () => {
    await addHoop('100', '100');
    await pressButton(ROW_NAME);

    await pressButton('Delete this hoop');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(await findHoopRow()).toBeOnTheScreen();
  });

  it('leaves its designs with None', async () => {
    await addHoop('100', '100');
    await returnToLibrary();
    await openInViewer(services, OVERSIZE_FILE);
    await chooseHoop('Magnetic');
    await pressButton('Back');

    await openOwnedHoops();
    await pressButton(ROW_NAME);
    await pressButton('Delete this hoop');
    await pressButton('Delete');
    await returnToLibrary();
    await openLibraryRow(OVERSIZE_FILE.name);
    await pressButton('Hoop');

    expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
    expect(screen.queryByText('Magnetic')).toBeNull();
  });
});
