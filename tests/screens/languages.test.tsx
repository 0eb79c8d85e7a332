import { screen } from '@testing-library/react-native';

import { getChartLabels } from '../support/historyScreen';
import { renderApp } from '../support/renderApp';
import { HOUR_MS } from '../support/time';
import { openTab, pressButton } from '../support/userActions';

function renderInLanguage(languageCode: string, uses24HourClock = false) {
  return renderApp(({ device }) => (device.locale = { languageCodes: [languageCode], uses24HourClock }));
}

describe.each([
  {
    language: 'ko',
    notification: '재생 중: 빗소리 + 브라운 · 15:00 남음',
    duration: '1시간 30분',
    historyTab: '기록',
    firstBar: '수요일, 0분',
  },
  {
    language: 'es',
    notification: 'Sonando: Lluvia + Marrón · Quedan 15:00',
    duration: '1 h 30 min',
    historyTab: 'Historial',
    firstBar: 'miércoles, 0 minutos',
  },
])('on a phone set to $language', ({ language, notification, duration, historyTab, firstBar }) => {
  test('the notification is translated', async () => {
    const phone = await renderInLanguage(language);

    await phone.playSounds(['rain', 'brown'], 15);

    expect(phone.notificationPlatform.text).toBe(notification);
  });

  test("the summary's duration is translated after a relaunch", async () => {
    const phone = await renderInLanguage(language);
    await phone.playSounds(['rain'], 90);
    await phone.advanceTime(2 * HOUR_MS);

    await phone.relaunchApp();

    expect(screen.getByTestId('summary-session')).toHaveTextContent(duration);
  });

  test("the chart's weekdays are translated", async () => {
    await renderInLanguage(language);

    await openTab(historyTab);

    expect(getChartLabels()[0]).toBe(firstBar);
  });
});

test.each([
  [false, 'Fades at 10:30 AM'],
  [true, 'Fades at 10:30'],
])('with uses24HourClock %s, the player reads "%s"', async (uses24HourClock, expectedText) => {
  const phone = await renderInLanguage('en', uses24HourClock);

  await phone.playSounds(['rain'], 30);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a language changed in the background applies on foreground, to the starter mixes too', async () => {
  const phone = await renderInLanguage('en');
  await phone.setForeground(false);

  phone.device.locale.languageCodes = ['es'];
  await phone.setForeground(true);
  await pressButton('Mezclas');

  expect(screen.getByRole('radio', { name: 'Fogata en la playa' })).toBeOnTheScreen();
});
