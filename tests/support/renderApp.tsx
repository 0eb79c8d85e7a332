import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ServicesProvider } from '@/components/ServicesProvider';
import { FakeInterstitial } from '@/dev/FakeAdViews';
import type { TimerChoice } from '@/domain/timer';

import { MemoryDatabase } from './MemoryDatabase';
import { flushPromises } from './promises';
import { renderRouter } from './routerTesting';
import { TestPhone } from './TestPhone';

/** A test phone that also renders the real routes. */
export class RenderedPhone extends TestPhone {
  initialUrl = '/';
  window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  getPathname!: () => string;

  async runAction(action: Parameters<TestPhone['runAction']>[0]) {
    await act(() => super.runAction(action));
    // Effects run when act() ends, and may start reads of their own.
    await act(flushPromises);
  }

  async mountScreens() {
    Dimensions.set({ window: this.window });
    const { getPathname } = renderRouter('./app', {
      initialUrl: this.initialUrl,
      wrapper: ({ children }) => (
        <ServicesProvider services={this.services}>
          {children}
          <FakeInterstitial adProvider={this.adProvider} />
        </ServicesProvider>
      ),
    });
    this.getPathname = getPathname;
    await this.runAction(() => {});
  }

  async launchApp() {
    await super.launchApp();
    await this.mountScreens();
  }

  async killApp() {
    screen.unmount();
    await super.killApp();
  }
}

export async function renderApp(configurePhone?: (phone: RenderedPhone) => unknown) {
  jest.useFakeTimers();
  const phone = new RenderedPhone(await MemoryDatabase.open());
  await configurePhone?.(phone);
  await phone.launchApp();
  return phone;
}

/** Renders the app with Rain playing. */
export async function renderPlayingApp(timerChoice?: TimerChoice) {
  const phone = await renderApp();
  await phone.playSounds(['rain'], timerChoice);
  return phone;
}
