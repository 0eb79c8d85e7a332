import { createDeferred } from '../support/promises';
import { launchTestPhone, startTestPlayback } from '../support/TestPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';

describe('Play', () => {
  test('does nothing while no sound is on', async () => {
    const phone = await startTestPlayback([]);

    expect(phone.getStatus()).toBe('idle');
    expect(phone.audioContexts).toEqual([]);
  });

  test('waits for neither decoding nor storage when the mix is already selected', async () => {
    const phone = await launchTestPhone();
    await phone.setSoundEnabled('rain', true);
    phone.blockDecoding();
    phone.databaseFaults.mode = 'unresponsive';

    await phone.playSounds(['rain']);

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });

  test('twice starts one session', async () => {
    const phone = await launchTestPhone();
    await phone.setSoundEnabled('rain', true);

    await phone.runAction(({ playbackController }) => {
      playbackController.startPlayback();
      playbackController.startPlayback();
    });

    expect(phone.listSessions()).toHaveLength(1);
  });

  test('followed by Stop during decoding leaves nothing playing', async () => {
    const phone = await launchTestPhone();
    const unblockDecoding = phone.blockDecoding();
    await phone.playSounds(['rain']);

    await phone.stopPlayback();
    await unblockDecoding();

    expect(phone.getStatus()).toBe('idle');
    expect(phone.audioContext.isClosed).toBe(true);
  });

  test('followed by Stop while the output opens leaves nothing playing', async () => {
    const phone = await launchTestPhone();
    const opening = createDeferred();
    const openOutput = phone.audioPlatform.openOutput.bind(phone.audioPlatform);
    phone.audioPlatform.openOutput = (listeners) => opening.promise.then(() => openOutput(listeners));
    await phone.playSounds(['rain']);

    await phone.stopPlayback();
    await phone.runAction(opening.resolve);

    expect(phone.audioContext.isClosed).toBe(true);
  });

  test('works again after the audio output failed to open', async () => {
    const phone = await launchTestPhone();
    phone.audioPlatform.shouldFailToOpen = true;
    await phone.playSounds(['rain']);

    phone.audioPlatform.shouldFailToOpen = false;
    await phone.playSounds(['rain']);

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });

  test('that the system interrupts before the first sound is reported as a failure to start', async () => {
    const phone = await launchTestPhone();
    phone.blockDecoding();
    await phone.playSounds(['rain']);

    await phone.runAction(() => phone.audioPlatform.emitInterruption());

    expect(phone.getStatus()).toBe('idle');
    expect(phone.getToast()).toEqual({ messageKey: 'audioStartFailed' });
  });

  test('starts no session when no sound loads', async () => {
    const phone = await launchTestPhone();
    phone.audioPlatform.failingSoundIds.add('rain');

    await phone.runAction(({ mixController, playbackController }) => {
      mixController.setSoundEnabled('rain', true);
      playbackController.startPlayback();
    });

    expect(phone.getStatus()).toBe('idle');
    expect(phone.listSessions()).toEqual([]);
  });
});

describe('during play', () => {
  test('a sound that is turned off releases its samples by the next tick', async () => {
    const phone = await startTestPlayback(['rain', 'brown']);

    await phone.setSoundEnabled('brown', false);
    await phone.advanceTime(SECOND_MS);

    expect(phone.audioContext.sources.flatMap(({ buffer }) => buffer?.soundId ?? [])).toEqual(['rain']);
  });

  test('a sound that was turned off is decoded again when it is turned on', async () => {
    const phone = await startTestPlayback(['rain', 'brown']);
    const decodeSound = jest.spyOn(phone, 'decodeSound');

    await phone.setSoundEnabled('brown', false);
    await phone.setSoundEnabled('brown', true);

    expect(decodeSound.mock.calls).toEqual([['brown']]);
  });

  test('applying a mix whose only sound fails to load ends the session as interrupted', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(MINUTE_MS);
    phone.audioPlatform.failingSoundIds.add('white');
    const nursery = phone.services.stores.savedMixes.getState().mixes.find(({ id }) => id === 'nursery')!;

    await phone.runAction(({ mixController }) => mixController.applySavedMix(nursery));

    expect(phone.listSessions()).toMatchObject([{ end_reason: 'interrupted' }]);
  });

  test('a segment starts when its sound is audible, not when its switch is turned on', async () => {
    const phone = await startTestPlayback(['rain']);
    const unblockDecoding = phone.blockDecoding();
    await phone.setSoundEnabled('wind', true);
    await phone.advanceTime(3 * SECOND_MS);
    await unblockDecoding();
    await phone.advanceTime(7 * SECOND_MS);

    await phone.stopPlayback();

    expect(phone.listSegments()).toMatchObject([
      { sound_id: 'rain', seconds: 10 },
      { sound_id: 'wind', seconds: 7 },
    ]);
  });

  test('turning off the last sound acts as Stop', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(MINUTE_MS);

    await phone.setSoundEnabled('rain', false);

    expect(phone.listSessions()).toMatchObject([{ end_reason: 'user', total_seconds: 60 }]);
  });

  test('an interruption silences the sound and ends the session as interrupted', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(MINUTE_MS);

    await phone.runAction(() => phone.audioPlatform.emitInterruption());

    expect(phone.getAudibleLevels()).toEqual({});
    expect(phone.listSessions()).toMatchObject([{ end_reason: 'interrupted', total_seconds: 60 }]);
  });

  test('Stop silences the sound even when closing the output fails', async () => {
    const phone = await startTestPlayback(['rain']);
    jest.spyOn(phone.audioContext, 'close').mockRejectedValue(new Error('close failed'));

    await phone.stopPlayback();

    expect(phone.getAudibleLevels()).toEqual({});
  });
});

describe('when audio stops without an event', () => {
  test('the session ends at the last tick after 5 seconds in the foreground', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(70 * SECOND_MS);

    phone.clock.shiftTime(5 * SECOND_MS);
    await phone.advanceJavaScriptTimers(5 * SECOND_MS);

    expect(phone.listSessions()).toMatchObject([{ end_reason: 'interrupted', total_seconds: 70 }]);
  });

  test('a timer that passed in the background does not count the silence', async () => {
    const phone = await startTestPlayback(['rain'], 30);
    await phone.setForeground(false);
    await phone.advanceTime(10 * MINUTE_MS);

    phone.clock.shiftTime(8 * HOUR_MS);
    await phone.setForeground(true);
    await phone.advanceJavaScriptTimers(5 * SECOND_MS);

    expect(phone.listSessions()).toMatchObject([{ end_reason: 'interrupted', total_seconds: 600 }]);
  });
});

test('regular ticks keep the session playing in the foreground', async () => {
  const phone = await startTestPlayback(['rain']);

  for (let tickCount = 0; tickCount < 20; tickCount += 1) {
    await phone.advanceTime(SECOND_MS);
    await phone.advanceJavaScriptTimers(SECOND_MS);
  }

  expect(phone.getStatus()).toBe('playing');
});

test('no JavaScript timer is set in the background', async () => {
  const phone = await startTestPlayback(['rain'], 15);

  await phone.setForeground(false);
  await phone.advanceTime(MINUTE_MS);

  expect(jest.getTimerCount()).toBe(0);
});
