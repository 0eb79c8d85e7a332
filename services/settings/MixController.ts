import { type Mix, replaceEnabledSounds, updateSetting } from '@/domain/mix';
import type { SavedMix } from '@/domain/savedMix';
import type { SoundId } from '@/domain/sound';
import type { Stores } from '@/stores/createStores';

import type { PreferencesController } from './PreferencesController';

/** Edits the selected mix and stores it as the last mix. */
export class MixController {
  constructor(
    private readonly stores: Stores,
    private readonly preferencesController: PreferencesController,
  ) {}

  restoreLastMix(): void {
    const { restoreLastMix, lastMix } = this.stores.preferences.getState();
    if (restoreLastMix) this.stores.selection.setState({ mix: lastMix });
  }

  setSoundEnabled(soundId: SoundId, enabled: boolean): void {
    this.commitMix(updateSetting(this.mix, soundId, { enabled }));
  }

  /** Applies `volume` without storing it, for a slider that is still being dragged. */
  previewVolume(soundId: SoundId, volume: number): void {
    this.stores.selection.setState({ mix: updateSetting(this.mix, soundId, { volume }) });
  }

  commitVolume(soundId: SoundId, volume: number): void {
    this.commitMix(updateSetting(this.mix, soundId, { volume }));
  }

  applySavedMix(savedMix: SavedMix): void {
    this.stores.savedMixes.setState({ lastUsedId: savedMix.id });
    this.commitMix(replaceEnabledSounds(this.mix, savedMix.sounds));
  }

  private get mix(): Mix {
    return this.stores.selection.getState().mix;
  }

  private commitMix(mix: Mix): void {
    this.stores.selection.setState({ mix });
    // A mix edited from the defaults must not replace a stored one that could not be read.
    if (!this.preferencesController.hasReadError) this.preferencesController.setPreference('lastMix', mix);
  }
}
