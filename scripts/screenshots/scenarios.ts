import { SOUND_IDS } from '@/domain/sound';

import type { PreviewPage } from '../PreviewPage';

type Step = (app: PreviewPage) => Promise<unknown>;

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const KEYBOARD_HEIGHT = 260;

async function selectRainAndBrown(app: PreviewPage): Promise<void> {
  await app.enableSound('rain', 80);
  await app.enableSound('brown', 30);
  await app.selectTimer(60);
}

async function selectBeachFire(app: PreviewPage): Promise<void> {
  await openMixes(app);
  await app.getControl('radio', app.t('starterMixes.beachFire')).click();
  await app.selectTimer(30);
}

async function deleteStarterMixes(app: PreviewPage): Promise<void> {
  for (const name of ['Beach fire', 'Soft downpour', 'Steady study', 'Nursery']) {
    await app.pressButton(`Options for ${name}`);
    await app.pressButton('Delete');
    await app.pressButton('Delete mix');
  }
}

/** A browser has no on-screen keyboard, so the viewport shrinks by the height of one. */
async function reserveKeyboardSpace({ page }: PreviewPage): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
}

const selectAllSounds: Step = (app) => app.toggleSounds(...SOUND_IDS);
const openMixes: Step = (app) => app.pressButton(app.t('mixes.title'));
const openHistory: Step = (app) => app.openTab('history');
const openSettings: Step = (app) => app.openTab('settings');
const stopPlayback: Step = (app) => app.pressButton(app.t('player.stop'));
const seedMonth: Step = (app) => app.seedHistory(35);
const failDatabase: Step = ({ page }) => page.evaluate(() => devControls.setDatabaseMode('failure'));
const scrollToTop: Step = ({ page }) =>
  page
    .getByRole('heading')
    .first()
    .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
const playForDuration =
  (durationMs: number): Step =>
  (app) =>
    app.playForDuration(durationMs);
const pressButton =
  (name: string): Step =>
  (app) =>
    app.pressButton(name);
const typeName =
  (name: string): Step =>
  (app) =>
    app.getControl('textbox', 'Mix name').fill(name);

const TIMED_SESSION = [selectRainAndBrown, playForDuration(17 * MINUTE_MS + 48 * SECOND_MS), scrollToTop];
const NAME_ENTRY = [selectRainAndBrown, openMixes, pressButton('Save current mix'), reserveKeyboardSpace];
const MIX_OPTIONS = [selectBeachFire, openMixes, pressButton('Options for Soft downpour')];

/** The steps that lead from a first launch to each state. */
export const SCENARIOS: Record<string, Step[]> = {
  'sounds-empty': [],
  'sounds-ready': [selectBeachFire, scrollToTop],
  'sounds-starting': [
    ({ page }) => page.route('**/*.flac', () => {}),
    selectRainAndBrown,
    pressButton('Play'),
    scrollToTop,
  ],
  'sounds-timed': TIMED_SESSION,
  'sounds-continuous': [
    (app) => app.toggleSounds('white', 'pink'),
    playForDuration(HOUR_MS + 754 * SECOND_MS),
    scrollToTop,
  ],
  'sounds-fading': [
    openSettings,
    (app) => app.getControl('radio', '1 min').click(),
    (app) => app.openTab('sounds'),
    selectRainAndBrown,
    playForDuration(HOUR_MS + 20 * SECOND_MS),
    scrollToTop,
  ],
  'sounds-all-seven': [selectAllSounds, playForDuration(MINUTE_MS), scrollToTop],
  'sounds-load-failure': [
    ({ page }) => page.evaluate(() => devControls.failSoundLoad('wind')),
    selectBeachFire,
    scrollToTop,
    ({ page }) => page.getByRole('alert').waitFor(),
  ],
  'sounds-start-failure': [
    ({ page }) => page.evaluate(() => devControls.failAudioStart()),
    selectRainAndBrown,
    pressButton('Play'),
    scrollToTop,
  ],
  'sounds-permission-hint': [
    ({ page }) => page.evaluate(() => devControls.denyNotificationPermission()),
    ...TIMED_SESSION,
  ],
  'sounds-banner': [
    selectBeachFire,
    ({ page }) => page.evaluate(() => devControls.setAdMode('success')),
    scrollToTop,
  ],
  'overall-volume': [
    ...TIMED_SESSION,
    pressButton('Overall volume'),
    (app) => app.dragSlider('Overall volume', 85),
  ],
  'summary-timer': [
    seedMonth,
    selectRainAndBrown,
    playForDuration(18 * MINUTE_MS),
    (app) => app.selectTimer(60),
    (app) => app.advanceTime(34 * MINUTE_MS),
    (app) => app.toggleSounds('brown'),
    scrollToTop,
    (app) => app.advanceTime(27 * MINUTE_MS),
  ],
  'summary-under-a-minute': [selectRainAndBrown, playForDuration(42 * SECOND_MS), stopPlayback],
  'summary-seven-sounds': [
    selectAllSounds,
    playForDuration(10 * HOUR_MS + 24 * MINUTE_MS),
    ({ page }) => page.evaluate(() => devControls.pressNotificationStop()),
  ],
  'summary-interrupted': [
    ...TIMED_SESSION,
    ({ page }) => page.evaluate(() => devControls.emitInterruption()),
  ],
  'summary-not-saved': [...TIMED_SESSION, failDatabase, stopPlayback],
  'history-loading': [
    ({ page }) => page.evaluate(() => devControls.setDatabaseMode('unresponsive')),
    openHistory,
  ],
  'history-empty': [openHistory],
  'history-one-session': [...TIMED_SESSION, (app) => app.openPath('/history')],
  'history-month': [seedMonth, openHistory],
  'history-years': [(app) => app.seedHistory(900), openHistory],
  'history-during-play': [
    seedMonth,
    ...TIMED_SESSION,
    openHistory,
    (app) => app.getControl('button', 'Clear history').scrollIntoViewIfNeeded(),
  ],
  'history-confirmation': [seedMonth, openHistory, pressButton('Clear history')],
  'history-error': [failDatabase, openHistory],
  settings: [openSettings],
  'settings-during-play': [...TIMED_SESSION, openSettings],
  'settings-credits': [openSettings, pressButton('Sound credits')],
  mixes: [selectBeachFire, openMixes],
  'mixes-options': MIX_OPTIONS,
  'mixes-empty': [openMixes, deleteStarterMixes],
  'mixes-name-entry': [...NAME_ENTRY, typeName('Cabin roof')],
  'mixes-invalid-name': [...NAME_ENTRY, typeName('BEACH FIRE'), pressButton('Save')],
  'mixes-rename': [...MIX_OPTIONS, pressButton('Rename')],
  'mixes-delete': [...MIX_OPTIONS, pressButton('Delete')],
  'unknown-route': [(app) => app.openPath('/unknown')],
  'unexpected-error': [({ page }) => page.evaluate(() => devControls.failRender())],
};
