import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushPromises } from './promises';
import type { TestPhone } from './TestPhone';

/** With this width, the track is 100 dp long and starts 10 dp from the edge. */
const SLIDER_WIDTH = 120;

/** The first pass ends the action's own work; the second, the work of the screens that it opened. */
export async function waitForUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(flushPromises);
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForUpdates();
}

export const pressButton = (name: string) => pressControl('button', name);
export const pressLink = (name: RegExp) => pressControl('link', name);
export const toggleSwitch = (name: string) => pressControl('switch', name);
export const selectRadio = (name: string) => pressControl('radio', name);
/** On iOS a tab has the button role. */
export const openTab = pressButton;

export async function dragSlider(name: string, volume: number) {
  const slider = screen.getByRole('adjustable', { name });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  await waitForUpdates();
  act(() => fireGestureHandler(getByGestureTestId(name), [{ x: volume + 10 }]));
  await waitForUpdates();
}

export async function swipeSheetDown(translationY: number) {
  act(() => fireGestureHandler(getByGestureTestId('sheet-swipe'), [{ translationY, velocityY: 0 }]));
  await waitForUpdates();
}

/** Dispatches what Android's Back button does. */
export async function pressBack() {
  act(() => router.back());
  await waitForUpdates();
}

export async function submitMixName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Mix name'), name);
  await pressButton('Save');
}

/** Plays the enabled sounds for `durationMs`, stops, and closes the summary. */
export async function recordSession(phone: TestPhone, durationMs: number) {
  await pressButton('Play');
  await phone.advanceTime(durationMs);
  await pressButton('Stop');
  await pressButton('Done');
}
