import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressBack, pressButton } from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

test.each([
  [['Mixes'], '/'],
  [['Overall volume'], '/'],
  [['Settings', 'Sound credits'], '/settings'],
  [['Mixes', 'Options for Nursery', 'Delete'], '/mixes'],
])('Back from the modal reached by %j returns to %s', async (buttonNames, expectedPathname) => {
  const phone = await renderApp();
  for (const name of buttonNames) await pressButton(name);

  await pressBack();

  expect(phone.getPathname()).toBe(expectedPathname);
});

test('an unknown route leads back to Sounds', async () => {
  await renderApp((phone) => (phone.initialUrl = '/unknown'));

  await pressButton('Back to Sounds');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test.each(['/summary', '/delete-mix?mixId=unknown'])(
  'a link to %s with nothing to show opens Sounds',
  async (url) => {
    const phone = await renderApp((newPhone) => (newPhone.initialUrl = url));

    expect(phone.getPathname()).toBe('/');
  },
);

test('after an error while rendering, Try again brings the app back', async () => {
  const phone = await renderApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.services.BannerContent = () => {
    throw new Error('BannerContent failed to render');
  };
  phone.adProvider.mode = 'success';
  await phone.runAction(({ adScheduler }) => adScheduler.refreshAds());
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  phone.adProvider.mode = 'failure';
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
