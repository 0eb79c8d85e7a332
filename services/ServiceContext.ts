import type { i18n } from 'i18next';

import type { Stores } from '@/stores/createStores';

import type { ErrorReporter } from './ErrorReporter';
import type { Dependencies } from './ports';

/** What every service is constructed with. */
export interface ServiceContext extends Dependencies {
  stores: Stores;
  i18n: i18n;
  errorReporter: ErrorReporter;
}
