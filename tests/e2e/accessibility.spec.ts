import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SCENARIOS } from '@/scripts/screenshots/scenarios';

import { test } from './fixtures';

/** Each scenario, with a text that shows that its last screen has loaded. */
const AUDITED_SCENARIOS = {
  'sounds-empty': 'No sound selected',
  'sounds-all-seven': 'Continuous play',
  'sounds-permission-hint': 'Notifications are off',
  'overall-volume': 'Turns the whole mix',
  'summary-seven-sounds': 'All time',
  'history-empty': 'No listening yet',
  'history-during-play': 'Stop playback first',
  'history-confirmation': 'Clear your history?',
  settings: 'Default timer',
  'settings-credits': 'About CC BY 4.0',
  'mixes-options': 'Rename',
  'mixes-invalid-name': 'You already have a mix',
};

// A transition in progress would distort the measured contrast.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [scenarioName, loadedText] of Object.entries(AUDITED_SCENARIOS)) {
  test(`${scenarioName} has no serious or critical axe violation`, async ({ app, page }) => {
    for (const runStep of SCENARIOS[scenarioName]) await runStep(app);
    await page.getByText(loadedText).waitFor();

    const { violations } = await new AxeBuilder({ page }).analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(findings).toEqual([]);
  });
}
