import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderPlayingApp } from '../support/renderApp';
import { HOUR_MS, MINUTE_MS } from '../support/time';
import {
  dragSlider,
  pressBack,
  pressButton,
  selectRadio,
  submitMixName,
  toggleSwitch,
} from '../support/userActions';

const STARTER_NAMES = ['Beach fire', 'Soft downpour', 'Steady study', 'Nursery'];

const listMixNames = () => screen.queryAllByRole('radio').map(({ props }) => props.accessibilityLabel);

async function applyMix(name: string) {
  await pressButton('Mixes');
  await selectRadio(name);
}

async function deleteMix(name: string) {
  await pressButton(`Options for ${name}`);
  await pressButton('Delete');
  await pressButton('Delete mix');
}

async function renameMix(name: string, newName: string) {
  await pressButton(`Options for ${name}`);
  await pressButton('Rename');
  await submitMixName(newName);
}

/** Opens the name dialog for a mix of Wind at 25. */
async function renderNameDialog() {
  const phone = await renderApp();
  await toggleSwitch('Wind');
  await dragSlider('Wind volume', 25);
  await pressButton('Mixes');
  await pressButton('Save current mix');
  return phone;
}

describe('applying a mix', () => {
  test('shows its name in the heading until a slider moves', async () => {
    await renderApp();

    await applyMix('Beach fire');
    expect(screen.getByRole('heading', { name: 'Beach fire' })).toBeOnTheScreen();

    await dragSlider('Waves volume', 10);
    expect(screen.getByRole('heading', { name: 'Campfire + Waves + Wind' })).toBeOnTheScreen();
  });

  test('that shares no sound with the playing one keeps the session and timer, with exact segments', async () => {
    const phone = await renderPlayingApp(15);
    await phone.advanceTime(5 * MINUTE_MS);

    await applyMix('Nursery');
    await phone.advanceTime(HOUR_MS);

    expect(phone.listSessions()).toMatchObject([{ end_reason: 'timer', total_seconds: 904 }]);
    expect(phone.listSegments()).toMatchObject([
      { sound_id: 'rain', seconds: 300 },
      { sound_id: 'white', seconds: 604 },
    ]);
  });

  test('keeps the previous sound playing until a new one is decoded', async () => {
    const phone = await renderPlayingApp();
    const unblockDecoding = phone.blockDecoding();

    await applyMix('Nursery');
    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });

    await unblockDecoding();
    expect(phone.getAudibleLevels()).toEqual({ white: 0.4 });
  });
});

describe('saving a mix', () => {
  test('stores its trimmed name and its levels across a relaunch', async () => {
    const phone = await renderNameDialog();
    await submitMixName('  바람 & <b> 🌙 ');
    await selectRadio('Nursery');

    await phone.relaunchApp();
    await applyMix('바람 & <b> 🌙');
    await pressButton('Play');

    expect(phone.getAudibleLevels()).toEqual({ wind: 0.25 });
  });

  test.each([
    ['   ', 'Enter a name for this mix.'],
    ['bEACH fIRE', 'You already have a mix with this name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name %j with "%s"', async (name, expectedMessage) => {
    await renderNameDialog();

    await submitMixName(name);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  test('reports a storage failure and keeps the typed name', async () => {
    const phone = await renderNameDialog();
    phone.storage.shouldFailWrites = true;

    await submitMixName('Breeze');

    expect(screen.getByRole('alert', { name: /couldn’t be saved/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Mix name')).toHaveDisplayValue('Breeze');
  });

  test('keeps a typed name when Back closes the dialog', async () => {
    await renderNameDialog();
    fireEvent.changeText(screen.getByLabelText('Mix name'), 'Bree');

    await pressBack();
    await pressButton('Save current mix');

    expect(screen.getByLabelText('Mix name')).toHaveDisplayValue('Bree');
  });

  test('is unavailable while no sound is on', async () => {
    await renderApp();

    await pressButton('Mixes');

    expect(screen.getByRole('button', { name: 'Save current mix' })).toBeDisabled();
    expect(screen.getByText('Turn on a sound to save a mix.')).toBeOnTheScreen();
  });

  test('is unavailable once there are 100 mixes', async () => {
    const phone = await renderApp();
    await toggleSwitch('Wind');
    await phone.runAction(({ savedMixController }) => {
      for (let count = STARTER_NAMES.length; count < 100; count += 1)
        savedMixController.saveCurrentMix(`Mix ${count}`);
    });

    await pressButton('Mixes');

    expect(screen.getByRole('button', { name: 'Save current mix' })).toBeDisabled();
    expect(screen.getByText(/You can keep up to 100 mixes/)).toBeOnTheScreen();
  });
});

describe('renaming a mix', () => {
  test('keeps its position across a relaunch', async () => {
    const phone = await renderApp();
    await pressButton('Mixes');

    await renameMix('Soft downpour', 'SOFT DOWNPOUR');
    await phone.relaunchApp();
    await pressButton('Mixes');

    expect(listMixNames()).toEqual(['Beach fire', 'SOFT DOWNPOUR', 'Steady study', 'Nursery']);
  });

  test("refuses another mix's name", async () => {
    await renderApp();
    await pressButton('Mixes');

    await renameMix('Soft downpour', 'nursery');

    expect(screen.getByText('You already have a mix with this name.')).toBeOnTheScreen();
  });
});

describe('deleting a mix', () => {
  test('quotes its name literally in the confirmation', async () => {
    const name = '$t(appName) {{name}} $& <i>';
    await renderNameDialog();
    await submitMixName(name);

    await pressButton(`Options for ${name}`);
    await pressButton('Delete');

    expect(screen.getByText(`“${name}” will be removed`, { exact: false })).toBeOnTheScreen();
  });

  test('until none is left shows the empty state, also after a relaunch', async () => {
    const phone = await renderNameDialog();
    await submitMixName('Breeze');

    for (const name of ['Breeze', ...STARTER_NAMES]) await deleteMix(name);
    await phone.relaunchApp();
    await pressButton('Mixes');

    expect(screen.getByText('No saved mixes')).toBeOnTheScreen();
  });
});

test('after a failed read, Retry lists the four starter mixes', async () => {
  const phone = await renderApp(({ storage }) => (storage.shouldFailReads = true));
  await pressButton('Mixes');

  phone.storage.shouldFailReads = false;
  await pressButton('Retry');

  expect(listMixNames()).toEqual(STARTER_NAMES);
});
