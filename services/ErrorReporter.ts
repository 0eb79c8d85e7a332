import type { SoundId } from '@/domain/sound';
import type { Stores, Toast } from '@/stores/createStores';

/** Logs an error that affects the user, and shows its toast. */
export class ErrorReporter {
  constructor(
    private readonly stores: Stores,
    private readonly logError: (error: unknown) => void,
  ) {}

  reportError(messageKey: Exclude<Toast['messageKey'], 'soundLoadFailed'>, error: unknown): void {
    this.logError(error);
    this.stores.notices.setState({ toast: { messageKey } });
  }

  /** The toast also names the sounds of a load failure that is still on screen. */
  reportSoundLoadError(soundId: SoundId, error: unknown): void {
    this.logError(error);
    this.stores.notices.setState(({ toast }) => ({
      toast: { messageKey: 'soundLoadFailed', soundIds: [...(toast?.soundIds ?? []), soundId] },
    }));
  }
}
