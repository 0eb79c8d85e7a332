import { SOUND_IDS } from '@/domain/sound';
import { createRandom } from '@/utils/random';

import { launchTestPhone, startTestPlayback, type TestPhone } from '../support/TestPhone';
import { HOUR_MS } from '../support/time';

function countListeners({ clock, audioPlatform }: TestPhone) {
  return clock.tickListeners.size + audioPlatform.interruptionListeners.size;
}

test('1,000 overlapping Play, Stop and toggle commands leave no source, context or listener', async () => {
  const phone = await launchTestPhone();
  const { mixController, playbackController } = phone.services;
  const getRandom = createRandom(1);
  const pickIndex = (count: number) => Math.floor(getRandom() * count);
  const commands = [
    () => playbackController.startPlayback(),
    () => playbackController.stopPlayback('user'),
    () => mixController.setSoundEnabled(SOUND_IDS[pickIndex(SOUND_IDS.length)], getRandom() < 0.5),
  ];

  for (let commandCount = 0; commandCount < 1000; commandCount += 1) {
    commands[pickIndex(commands.length)]();
    // The next command arrives partway through this one's asynchronous work.
    for (let microtaskCount = pickIndex(8); microtaskCount > 0; microtaskCount -= 1) await Promise.resolve();
  }
  await phone.stopPlayback();

  const sources = phone.audioContexts.flatMap((context) => context.sources);
  expect(sources.length).toBeGreaterThan(100);
  expect(sources.filter(({ buffer, stopTime }) => buffer || stopTime === Infinity)).toEqual([]);
  expect(phone.audioContexts.filter(({ isClosed }) => !isClosed)).toEqual([]);
  expect(countListeners(phone)).toBe(0);
});

test('a 72-hour session with 1,000 toggles holds a constant number of nodes and listeners', async () => {
  const phone = await startTestPlayback(['rain']);
  const countResources = () => [phone.audioContext.countConnectedNodes(), countListeners(phone)];
  const initialCounts = countResources();
  await phone.setForeground(false);

  for (let toggleCount = 0; toggleCount < 1000; toggleCount += 2) {
    for (const enabled of [true, false]) {
      await phone.setSoundEnabled('wind', enabled);
      await phone.advanceTime((72 * HOUR_MS) / 1000);
    }
    expect(countResources()).toEqual(initialCounts);
  }

  expect(phone.getStatus()).toBe('playing');
});
