import { test } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import { PreviewPage } from '../PreviewPage';
import { SCENARIOS } from './scenarios';

const START_TIME = Date.parse('2027-01-08T21:42:00Z');
const SETTLE_DURATION_MS = 1200;
const ALL_SCENARIOS = Object.keys(SCENARIOS);
const MAIN_SCENARIOS = [
  'sounds-empty',
  'sounds-ready',
  'sounds-timed',
  'summary-timer',
  'history-month',
  'history-empty',
  'settings',
  'mixes',
];
const DOCUMENTED_SCENARIOS = [
  'sounds-ready',
  'sounds-timed',
  'summary-timer',
  'history-month',
  'settings',
  'mixes',
];

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

const VARIANTS = [
  { name: 'phone', ...PHONE, language: 'en', scenarioNames: ALL_SCENARIOS },
  { name: 'small', ...SMALL_PHONE, language: 'en', scenarioNames: ALL_SCENARIOS },
  { name: 'tablet', ...TABLET, language: 'en', scenarioNames: ALL_SCENARIOS },
  { name: 'korean', ...PHONE, language: 'ko', scenarioNames: MAIN_SCENARIOS },
  { name: 'spanish', ...PHONE, language: 'es', scenarioNames: MAIN_SCENARIOS },
];

for (const { name, viewport, insets, language, scenarioNames } of VARIANTS) {
  test.describe(name, () => {
    test.use({
      viewport,
      locale: language,
      deviceScaleFactor: name === 'tablet' ? 1 : 2,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const scenarioName of scenarioNames) {
      test(scenarioName, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const app = new PreviewPage(page, createI18n().getFixedT(language));
        await app.openPath('/');
        await app.advanceTime(START_TIME - Date.now());

        for (const runStep of SCENARIOS[scenarioName]) await runStep(app);

        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({ path: `screenshots/${name}/${scenarioName}.png` });
        if (name === 'phone' && DOCUMENTED_SCENARIOS.includes(scenarioName)) {
          await page.screenshot({ path: `docs/screenshots/${scenarioName}.jpg`, quality: 90 });
        }
      });
    }
  });
}
