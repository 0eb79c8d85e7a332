import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { HOUR_MS, MINUTE_MS } from '../support/time';

const AUDIBLE_LEVEL = 0.01;
/** The RMS level of White at volume 70. */
const WHITE_NOISE_LEVEL = 0.022;

const pollOutputLevel = (page: Page) =>
  expect.poll(() => page.evaluate(() => measureOutputLevel()), { timeout: MINUTE_MS });

test('Rain + Brown is audible until its timer ends, and is recorded', async ({ app, page }) => {
  await app.enableSound('rain', 80);
  await app.enableSound('brown', 30);
  await app.selectTimer(15);

  await app.pressButton('Play');
  await pollOutputLevel(page).toBeGreaterThan(AUDIBLE_LEVEL);
  await app.advanceTime(20 * MINUTE_MS);

  await expect(page.getByTestId('summary-session')).toHaveText('15 min');
  await pollOutputLevel(page).toBe(0);
  await app.pressButton('Done');
  await app.openTab('history');
  await expect(page.getByTestId('history-sound-brown')).toHaveText('15 min');
});

test('the real output falls to half its level during a 1-minute fade', async ({ app, page }) => {
  await app.openTab('settings');
  await app.getControl('radio', '1 min').click();
  await app.openTab('sounds');
  await app.toggleSounds('white');
  await app.selectTimer(15);
  await app.pressButton('Play');
  await pollOutputLevel(page).toBeCloseTo(WHITE_NOISE_LEVEL, 2);

  await app.advanceTime(15 * MINUTE_MS);

  await pollOutputLevel(page).toBeCloseTo(WHITE_NOISE_LEVEL / 2, 2);
});

test('a summary is still open after a reload', async ({ app, page }) => {
  await app.toggleSounds('waves');
  await app.selectTimer(30);
  await app.playForDuration(HOUR_MS);

  await page.reload();

  await expect(page.getByTestId('summary-all-time')).toHaveText('30 min');
});

test('an overall volume of 0 silences the real output', async ({ app, page }) => {
  await app.toggleSounds('white');
  await app.pressButton('Play');
  await pollOutputLevel(page).toBeGreaterThan(AUDIBLE_LEVEL);

  await app.pressButton('Overall volume');
  await app.dragSlider('Overall volume', 0);

  await pollOutputLevel(page).toBeLessThan(1e-6);
});

test('a tap on a slider sets its volume', async ({ app }) => {
  await app.toggleSounds('rain');
  const slider = app.getControl('slider', 'Rain volume');

  await slider.click({ position: { x: 2, y: 2 } });

  await expect(slider).toHaveAttribute('aria-valuenow', '0');
});

test('a reload during play records the session as interrupted', async ({ app, page }) => {
  await app.toggleSounds('waves');
  await app.playForDuration(3 * MINUTE_MS);

  await app.openPath('/history');

  await expect(page.getByTestId('recent-session')).toHaveText(/Waves3 min.*Interrupted/);
});

test('Clear history empties the real database and scrolls to the empty state', async ({ app, page }) => {
  await app.seedHistory(10);
  await app.openTab('history');
  await app.pressButton('Clear history');

  await page.getByRole('dialog').getByRole('button', { name: 'Clear history' }).click();

  await expect(page.getByText('No listening yet.')).toBeInViewport();
});

test('a saved mix is still named after a reload', async ({ app }) => {
  await app.toggleSounds('wind');
  await app.pressButton('Mixes');
  await app.pressButton('Save current mix');
  await app.getControl('textbox', 'Mix name').fill(' 바람 🌙 ');
  await app.getControl('textbox', 'Mix name').press('Enter');
  await expect(app.getControl('radio', '바람 🌙')).toBeChecked();

  await app.openPath('/');

  await expect(app.getControl('heading', '바람 🌙')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await app.pressButton('Mixes');
  await app.getControl('heading', 'Mixes').hover();

  await page.mouse.down();
  await page.mouse.move(195, 820, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
