import * as v from 'valibot';

import { STARTER_MIXES } from '@/data/starterMixes';
import { getEnabledSounds } from '@/domain/mix';
import {
  normalizeMixName,
  type SavedMix,
  type SavedMixError,
  savedMixSchema,
  validateMixName,
  validateNewMix,
} from '@/domain/savedMix';
import { createTaskQueue } from '@/utils/taskQueue';

import type { ServiceContext } from '../ServiceContext';
import { readJsonEntries } from './readJsonEntries';

/** Each mix has its own key. A starter mix has one only once it is renamed, or deleted (stored as null). */
const KEY_PREFIX = 'savedMixes/v1/';

/** A change is listed only after it is stored. Saving and renaming resolve to null or to an error code. */
export class SavedMixController {
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly context: ServiceContext) {}

  loadMixes(): Promise<void> {
    const { storage, stores, i18n, logError } = this.context;
    return this.enqueueTask(async () => {
      const starterEntries = STARTER_MIXES.map(({ id, sounds }) => [
        id,
        { id, sounds, name: i18n.t(`starterMixes.${id}`), createdAt: 0 },
      ]);
      const entries = {
        ...Object.fromEntries(starterEntries),
        ...(await readJsonEntries(storage, KEY_PREFIX)),
      };
      const mixes = Object.values(entries)
        .filter((entry) => v.is(savedMixSchema, entry))
        .sort((first, second) => second.createdAt - first.createdAt);
      stores.savedMixes.setState({ mixes, hasReadError: false });
    }).catch((error) => {
      logError(error);
      stores.savedMixes.setState({ hasReadError: true });
    });
  }

  saveCurrentMix(nameInput: string): Promise<SavedMixError | null> {
    const { stores, clock, createId } = this.context;
    return this.runChange(async (mixes) => {
      const sounds = getEnabledSounds(stores.selection.getState().mix);
      const name = normalizeMixName(nameInput);
      const error = validateNewMix(sounds.length, mixes) ?? validateMixName(name, mixes);
      if (error) return error;

      const savedMix = { id: createId(), name, createdAt: clock.getTime(), sounds };
      await this.writeMix(savedMix.id, savedMix);
      stores.savedMixes.setState({ mixes: [savedMix, ...mixes], lastUsedId: savedMix.id });
      return null;
    });
  }

  renameMix(savedMix: SavedMix, nameInput: string): Promise<SavedMixError | null> {
    return this.runChange(async (mixes) => {
      const name = normalizeMixName(nameInput);
      const otherMixes = mixes.filter(({ id }) => id !== savedMix.id);
      const nameError = validateMixName(name, otherMixes);
      if (nameError) return nameError;

      const renamedMix = { ...savedMix, name };
      await this.writeMix(savedMix.id, renamedMix);
      this.context.stores.savedMixes.setState({
        mixes: mixes.map((mix) => (mix.id === savedMix.id ? renamedMix : mix)),
      });
      return null;
    });
  }

  deleteMix(mixId: string): Promise<void> {
    const { storage, stores } = this.context;
    return this.enqueueTask(async () => {
      if (STARTER_MIXES.some(({ id }) => id === mixId)) await this.writeMix(mixId, null);
      else await storage.removeItem(KEY_PREFIX + mixId);
      stores.savedMixes.setState(({ mixes }) => ({ mixes: mixes.filter(({ id }) => id !== mixId) }));
    });
  }

  private writeMix(mixId: string, savedMix: SavedMix | null): Promise<void> {
    return this.context.storage.setItem(KEY_PREFIX + mixId, JSON.stringify(savedMix));
  }

  private async runChange(
    change: (mixes: SavedMix[]) => Promise<SavedMixError | null>,
  ): Promise<SavedMixError | null> {
    try {
      return await this.enqueueTask(() => change(this.context.stores.savedMixes.getState().mixes));
    } catch (error) {
      this.context.logError(error);
      return 'writeFailed';
    }
  }
}
