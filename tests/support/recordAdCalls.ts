import type { TestPhone } from './TestPhone';

/** Returns a list that gains each later call to the ad provider, with the playback status at that call. */
export function recordAdCalls(phone: TestPhone) {
  const calls: { method: string; status: string }[] = [];
  for (const method of ['showBanner', 'loadInterstitial', 'showInterstitial'] as const) {
    const callOriginal: () => Promise<any> = phone.adProvider[method].bind(phone.adProvider);
    phone.adProvider[method] = () => {
      calls.push({ method, status: phone.getStatus() });
      return callOriginal();
    };
  }
  return calls;
}
