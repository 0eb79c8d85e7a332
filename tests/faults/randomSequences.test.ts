import * as fc from 'fast-check';

import { SLOW_AD_DELAY_MS } from '@/dev/FakeAdProvider';
import { isActive, isStartingOrActive } from '@/domain/playback';
import { getPlayingSoundIds } from '@/domain/session';
import { TIMER_CHOICES } from '@/domain/timer';

import { expectConsistentLog } from '../support/expectConsistentLog';
import { flushPromises } from '../support/promises';
import { recordAdCalls } from '../support/recordAdCalls';
import { launchTestPhone, type TestPhone } from '../support/TestPhone';
import { MINUTE_MS, SECOND_MS } from '../support/time';

const TOGGLED_SOUND_IDS = ['rain', 'brown', 'wind'] as const;

type Action = (phone: TestPhone) => unknown;

function createActions<Value>(
  name: string,
  values: readonly Value[],
  runAction: (phone: TestPhone, value: Value) => unknown,
) {
  return Object.fromEntries(
    values.map((value): [string, Action] => [`${name} ${value}`, (phone) => runAction(phone, value)]),
  );
}

/** Only `flush` and `kill` are awaited. The work of every other action overlaps the next one. */
const ACTIONS: Record<string, Action> = {
  flush: flushPromises,
  play: ({ services }) => void services.playbackController.startPlayback(),
  stop: ({ services }) => services.playbackController.stopPlayback('user'),
  closeSummary: ({ services }) => services.playbackController.closeSummary(),
  clearHistory: ({ services, logError }) => void services.sessionRecorder.clearHistory().catch(logError),
  pressNotificationStop: (phone) => void phone.notificationPlatform.pressStop(),
  interrupt: (phone) => phone.audioPlatform.emitInterruption(),
  delayDecoding: (phone) => setTimeout(phone.blockDecoding(), SECOND_MS),
  finishSlowLoads: () => jest.advanceTimersByTime(SLOW_AD_DELAY_MS),
  failWindLoad: (phone) => phone.audioPlatform.failingSoundIds.add('wind'),
  kill: (phone) => phone.relaunchApp(),
  ...createActions(
    'enable',
    TOGGLED_SOUND_IDS,
    (phone, soundId) => void phone.setSoundEnabled(soundId, true),
  ),
  ...createActions(
    'disable',
    TOGGLED_SOUND_IDS,
    (phone, soundId) => void phone.setSoundEnabled(soundId, false),
  ),
  ...createActions('selectTimer', TIMER_CHOICES, (phone, choice) => void phone.selectTimer(choice)),
  ...createActions('advance', [300, 7 * SECOND_MS, 45 * SECOND_MS, 15 * MINUTE_MS], ({ clock }, ms) =>
    clock.advanceTime(ms),
  ),
  ...createActions(
    'setAdMode',
    ['success', 'failure', 'slow'] as const,
    ({ adProvider }, mode) => (adProvider.mode = mode),
  ),
  ...createActions('setForeground', [true, false], ({ device }, value) => device.setForeground(value)),
  ...createActions('focusSounds', [true, false], ({ services }, value) =>
    services.adScheduler.setSoundsScreenFocused(value),
  ),
};

/** These are drawn more often, so that most sequences contain several sessions. */
const FREQUENT_ACTION_NAMES = ['flush', 'flush', 'play', 'closeSummary', 'advance 7000'];
const actionSequence = fc.array(
  fc.oneof(fc.constantFrom(...FREQUENT_ACTION_NAMES), fc.constantFrom(...Object.keys(ACTIONS))),
  {
    maxLength: 120,
    size: 'max',
  },
);

/** Runs random sequences. `createCheck` returns the assertions to run at each `flush` and at the end. */
function checkSequences(createCheck: (phone: TestPhone) => () => unknown) {
  const property = fc.asyncProperty(actionSequence, async (actionNames) => {
    const phone = await launchTestPhone();
    phone.adProvider.mode = 'success';
    const runCheck = createCheck(phone);
    await phone.playSounds(['rain'], 15);
    for (const actionName of [...actionNames, 'flush']) {
      await ACTIONS[actionName](phone);
      if (actionName === 'flush') await runCheck();
    }
    jest.clearAllTimers();
  });
  return fc.assert(property, { seed: 1, numRuns: 150 });
}

test('no ad is requested or shown from Play until the session ends', () =>
  checkSequences((phone) => {
    const adCalls = recordAdCalls(phone);
    return () =>
      expect(adCalls.filter(({ status }) => status !== 'idle' && status !== 'stopped')).toEqual([]);
  }));

test('at most one interstitial is shown per session', async () => {
  let interstitialCount = 0;

  await checkSequences((phone) => {
    // Each session opens one audio context, so the context count identifies the last session.
    const sessionIndexes: number[] = [];
    phone.adProvider.interstitialStore.subscribe(() => {
      interstitialCount += 1;
      sessionIndexes.push(phone.audioContexts.length);
    });
    return () => expect(sessionIndexes).toEqual([...new Set(sessionIndexes)]);
  });

  expect(interstitialCount).toBeGreaterThan(20);
});

test('the log has at most one open session, and every segment is inside its session', () =>
  checkSequences((phone) => () => expectConsistentLog(phone)));

test('nothing is audible outside a session', () =>
  checkSequences((phone) => () => {
    if (isActive(phone.services.stores.playback.getState())) return;
    expect(phone.getAudibleLevels()).toEqual({});
  }));

test('the notification is shown exactly from Play until the session ends', () =>
  checkSequences((phone) => () => {
    const state = phone.services.stores.playback.getState();
    expect(phone.notificationPlatform.text !== null).toBe(isStartingOrActive(state));
  }));

test('while playing, the audible sounds are exactly those with an open segment', () =>
  checkSequences((phone) => () => {
    const state = phone.services.stores.playback.getState();
    if (state.status !== 'playing') return;
    expect(Object.keys(phone.getAudibleLevels()).sort()).toEqual(getPlayingSoundIds(state.session).sort());
  }));

test('a kill before the next tick would lose at most 30 seconds', () =>
  checkSequences((phone) => () => {
    const state = phone.services.stores.playback.getState();
    if (!isActive(state)) return;
    const storedSession = phone.listSessions().find(({ id }) => id === state.session.id)!;
    expect(state.lastTickAt + SECOND_MS - Date.parse(storedSession.last_heartbeat_at)).toBeLessThanOrEqual(
      30 * SECOND_MS,
    );
  }));
