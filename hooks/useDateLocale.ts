import { useTranslation } from 'react-i18next';

import type { DateLocale } from '@/i18n/formatDate';

import { useAppStore } from './useAppStore';

export function useDateLocale(): DateLocale {
  const { t, i18n } = useTranslation();
  const uses24HourClock = useAppStore('app', (state) => state.uses24HourClock);
  return { t, language: i18n.language, uses24HourClock };
}
