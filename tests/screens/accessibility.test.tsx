import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { renderApp, type RenderedPhone, renderPlayingApp } from '../support/renderApp';
import { reanimatedMock } from '../support/routerTesting';
import { MINUTE_MS } from '../support/time';
import { openTab, pressButton, recordSession, selectRadio, toggleSwitch } from '../support/userActions';

/** Returns every mounted view that responds to a press. */
function listPressableViews() {
  return screen.UNSAFE_root.findAll(({ type, props }: any) => type === 'View' && props.onClick);
}

describe.each([
  [[]],
  [['History']],
  [['Settings', 'Sound credits']],
  [['Mixes', 'Options for Nursery', 'Rename']],
])('after pressing %j', (buttonNames) => {
  beforeEach(async () => {
    await renderPlayingApp();
    for (const name of buttonNames) await pressButton(name);
  });

  test('every control has a role and a name', () => {
    expect.hasAssertions();
    for (const { props } of listPressableViews()) {
      expect(props.role ?? props.accessibilityRole).toBeTruthy();
      expect(props.accessibilityLabel).toBeTruthy();
    }
  });

  test('every control is at least 48 dp tall, or fills the tab bar or the screen', () => {
    const styles = listPressableViews().map(({ props }: any) => StyleSheet.flatten(props.style));

    expect(styles.filter(({ minHeight = 0, flex }: any) => minHeight < 48 && flex !== 1)).toEqual([]);
  });
});

test.each([
  ['increment', 75],
  ['decrement', 65],
])("a screen reader's %s sets a slider to %i and stores it", async (actionName, expectedVolume) => {
  const phone = await renderPlayingApp();
  const getSlider = () => screen.getByRole('adjustable', { name: 'Rain volume' });

  fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  await phone.relaunchApp();

  expect(getSlider()).toHaveAccessibilityValue({ now: expectedVolume });
});

test('a toast is announced', async () => {
  await renderApp(({ audioPlatform }) => audioPlatform.failingSoundIds.add('wind'));

  await toggleSwitch('Wind');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Wind couldn’t be loaded. Try again.',
  );
});

test('countdown ticks are not announced', async () => {
  const phone = await renderPlayingApp(15);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await phone.advanceTime(MINUTE_MS);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

describe('the layout', () => {
  function renderInWindow(window: Partial<RenderedPhone['window']>) {
    return renderApp((phone) => Object.assign(phone.window, window));
  }

  test.each([
    { width: 390, fontScale: 1, rowCount: 4 },
    { width: 360, fontScale: 1, rowCount: 4 },
    { width: 320, fontScale: 1, rowCount: 8 },
    { width: 390, fontScale: 2, rowCount: 8 },
  ])(
    'has $rowCount rows for its 8 tiles at width $width and font scale $fontScale',
    async ({ rowCount, ...window }) => {
      await renderInWindow(window);

      expect(screen.getAllByTestId('tile-row')).toHaveLength(rowCount);
    },
  );

  test('keeps every control of a session usable on a small phone at font scale 2', async () => {
    const phone = await renderInWindow({ width: 320, height: 568, fontScale: 2 });

    await toggleSwitch('Rain');
    await selectRadio('30 minutes');
    await recordSession(phone, 10 * MINUTE_MS);
    await openTab('History');

    expect(screen.getByRole('img', { name: 'Today, 10 minutes' })).toBeOnTheScreen();
  });
});

describe("the scene's motion", () => {
  const countRunningAnimations = () =>
    reanimatedMock.withRepeat.mock.calls.length - reanimatedMock.cancelAnimation.mock.calls.length;

  test('runs during play', async () => {
    await renderPlayingApp();

    expect(countRunningAnimations()).toBeGreaterThan(0);
  });

  test.each<[string, (phone: RenderedPhone) => Promise<void>]>([
    ['when idle', () => pressButton('Stop')],
    ['on another tab', () => openTab('History')],
    ['in the background', (phone) => phone.setForeground(false)],
  ])('stops %s', async (_name, leaveScene) => {
    const phone = await renderPlayingApp();

    await leaveScene(phone);

    expect(countRunningAnimations()).toBe(0);
  });

  test('does not start under Reduce Motion', async () => {
    reanimatedMock.useReducedMotion.mockReturnValue(true);

    await renderPlayingApp();

    expect(reanimatedMock.withRepeat).not.toHaveBeenCalled();
  });
});
