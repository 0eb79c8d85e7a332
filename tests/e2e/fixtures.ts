import { test as baseTest, expect } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';
import { PreviewPage } from '@/scripts/PreviewPage';

declare global {
  /** Returns the RMS level of the last 0.04 s of audio output; 0 when no context is running. */
  var measureOutputLevel: () => number;
}

/** Runs in the page: routes each audio context's output through an analyser. */
function installOutputMeter() {
  let analyser: AnalyserNode | undefined;
  window.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options);
      analyser = this.createAnalyser();
      analyser.connect(this.destination);
      Object.defineProperty(this, 'destination', { value: analyser });
    }
  };
  window.measureOutputLevel = () => {
    if (analyser?.context.state !== 'running') return 0;
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    return Math.hypot(...samples) / Math.sqrt(samples.length);
  };
}

/** Opens the preview. Every test also fails on a console error or a request beyond localhost. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('request', (request) => !request.url().startsWith(baseURL!) && errors.push(request.url()));
    await page.addInitScript(installOutputMeter);
    const app = new PreviewPage(page, createI18n().t);
    await app.openPath('/');

    await runTest(app);

    expect(errors).toEqual([]);
  },
});
