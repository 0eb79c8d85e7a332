import * as v from 'valibot';

import { type Preferences, preferencesSchema } from '@/domain/preferences';

import type { ServiceContext } from '../ServiceContext';
import { readJsonEntries } from './readJsonEntries';

/** Each preference has its own key, so a write never replaces another one that could not be read. */
const KEY_PREFIX = 'preferences/v1/';

export class PreferencesController {
  hasReadError = false;

  constructor(private readonly context: ServiceContext) {}

  async loadPreferences(): Promise<void> {
    const { storage, stores, errorReporter } = this.context;
    try {
      stores.preferences.setState(v.parse(preferencesSchema, await readJsonEntries(storage, KEY_PREFIX)));
    } catch (error) {
      this.hasReadError = true;
      errorReporter.reportError('preferencesReadFailed', error);
    }
  }

  /** Applies `value` without storing it, for a slider that is still being dragged. */
  previewPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): void {
    this.context.stores.preferences.setState({ [name]: value });
  }

  setPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): void {
    const { storage, errorReporter } = this.context;
    this.previewPreference(name, value);
    storage
      .setItem(KEY_PREFIX + name, JSON.stringify(value))
      .catch((error) => errorReporter.reportError('preferenceSaveFailed', error));
  }
}
