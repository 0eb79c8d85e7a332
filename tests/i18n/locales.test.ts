import { createI18n, selectLanguage } from '@/i18n/createI18n';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import ko from '@/locales/ko.json';

/** Replaces each string in `messages` with the sorted list of its placeholders. */
function getPlaceholders(messages: object | string): unknown {
  if (typeof messages === 'string') return [...(messages.match(/{{\w+}}/g) ?? [])].sort();
  return Object.fromEntries(Object.entries(messages).map(([key, value]) => [key, getPlaceholders(value)]));
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.entries({ es, ko }))(
  '%s has exactly the keys and placeholders of en',
  (_language, messages) => {
    expect(getPlaceholders(messages)).toEqual(getPlaceholders(en));
  },
);

test.each([
  ['en', ['1 sound ready', '2 sounds ready']],
  ['es', ['1 sonido listo', '2 sonidos listos']],
  ['ko', ['소리 1개 준비됨', '소리 2개 준비됨']],
])('%s plurals work without Intl.PluralRules', (language, expectedTitles) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = createI18n().getFixedT(language);

  expect([1, 2].map((count) => t('player.readyTitle', { count }))).toEqual(expectedTitles);
});

test.each([
  [['ko', 'en'], 'ko'],
  [['fr', 'es'], 'es'],
  [['fr', null], 'en'],
])('the phone languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
