import { getEnabledSounds } from '@/domain/mix';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import { createTestPhone, launchTestPhone, type TestPhone } from '../support/TestPhone';

const VALID_MIX = JSON.stringify({
  id: 'valid',
  name: 'Valid',
  createdAt: 1,
  sounds: [{ soundId: 'rain', volume: 5 }],
});

async function launchWithItems(items: Record<string, string>, { shouldFailReads = false } = {}) {
  const phone = await createTestPhone();
  for (const [key, value] of Object.entries(items)) phone.storage.items.set(key, value);
  phone.storage.shouldFailReads = shouldFailReads;
  await phone.launchApp();
  return phone;
}

function listMixNames(phone: TestPhone) {
  return phone.services.stores.savedMixes.getState().mixes.map(({ name }) => name);
}

describe('preferences', () => {
  test.each(['45', '"soon"', '{not json', 'null', ''])(
    'a default timer stored as %j loses only that field',
    async (value) => {
      const phone = await launchWithItems({
        'preferences/v1/defaultTimer': value,
        'preferences/v1/overallVolume': '40',
      });

      expect(phone.services.stores.preferences.getState()).toEqual({
        ...DEFAULT_PREFERENCES,
        overallVolume: 40,
      });
    },
  );

  test('a damaged setting in the last mix loses no other setting', async () => {
    const lastMix = [
      { soundId: 'brown', enabled: true, volume: 900 },
      { soundId: 'thunder', enabled: true, volume: 10 },
      null,
      { soundId: 'rain', enabled: true, volume: 80 },
    ];

    const phone = await launchWithItems({ 'preferences/v1/lastMix': JSON.stringify(lastMix) });

    expect(getEnabledSounds(phone.services.stores.selection.getState().mix)).toEqual([
      { soundId: 'brown', volume: 70 },
      { soundId: 'rain', volume: 80 },
    ]);
  });

  test('a failed read is reported', async () => {
    const phone = await launchWithItems({}, { shouldFailReads: true });

    expect(phone.getToast()).toEqual({ messageKey: 'preferencesReadFailed' });
  });

  test('playing after a failed read does not overwrite the unread last mix', async () => {
    const storedMix = JSON.stringify([{ soundId: 'wind', enabled: true, volume: 5 }]);
    const phone = await launchWithItems({ 'preferences/v1/lastMix': storedMix }, { shouldFailReads: true });

    await phone.playSounds(['rain']);

    expect(phone.storage.items.get('preferences/v1/lastMix')).toBe(storedMix);
  });

  test('a failed write is reported', async () => {
    const phone = await launchTestPhone();
    phone.storage.shouldFailWrites = true;

    await phone.playSounds(['rain']);

    expect(phone.getToast()).toEqual({ messageKey: 'preferenceSaveFailed' });
  });

  test('a change that could not be written still applies', async () => {
    const phone = await launchTestPhone();
    phone.storage.shouldFailWrites = true;

    await phone.playSounds(['rain']);

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });

  test('a slider that is still being dragged writes nothing', async () => {
    const phone = await launchTestPhone();

    await phone.runAction(({ mixController }) => mixController.previewVolume('rain', 20));

    expect(phone.storage.items.size).toBe(0);
  });
});

describe('saved mixes', () => {
  const items = { 'savedMixes/v1/damaged': '{"name": 7', 'savedMixes/v1/valid': VALID_MIX };

  test('an invalid mix loses no other', async () => {
    const phone = await launchWithItems(items);

    expect(listMixNames(phone)).toEqual(['Valid', 'Beach fire', 'Soft downpour', 'Steady study', 'Nursery']);
  });

  test('saving a mix does not overwrite one that could not be read', async () => {
    const phone = await launchWithItems(items);
    await phone.setSoundEnabled('rain', true);

    await phone.services.savedMixController.saveCurrentMix('New');

    expect(phone.storage.items.get('savedMixes/v1/damaged')).toBe('{"name": 7');
  });

  test('two overlapping saves of one name store one mix', async () => {
    const phone = await launchTestPhone();
    await phone.setSoundEnabled('rain', true);
    const { savedMixController } = phone.services;

    const results = await Promise.all(
      ['Night', 'night'].map((name) => savedMixController.saveCurrentMix(name)),
    );

    expect(results).toEqual([null, 'nameDuplicate']);
  });
});
