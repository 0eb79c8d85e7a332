import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SoundId } from '@/domain/sound';

type Role = Parameters<Page['getByRole']>[0];

const SLIDER_TRACK_INSET = 10;

/** Drives the browser preview by accessible names, in the language of `t`. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  getControl(role: Role, name: string): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async openPath(path: string): Promise<void> {
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  async pressButton(name: string): Promise<void> {
    await this.getControl('button', name).click();
  }

  async openTab(tab: 'sounds' | 'history' | 'settings'): Promise<void> {
    await this.getControl('tab', this.t(`tabs.${tab}`)).click();
  }

  async dragSlider(name: string, volume: number): Promise<void> {
    const slider = this.getControl('slider', name);
    await slider.hover();
    const box = await slider.boundingBox();
    if (!box) throw new Error(`Slider "${name}" has no bounding box`);
    const getX = (value: number): number =>
      box.x + SLIDER_TRACK_INSET + ((box.width - 2 * SLIDER_TRACK_INSET) * value) / 100;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(getX(volume < 50 ? 100 : 0), y);
    await this.page.mouse.down();
    await this.page.mouse.move(getX(volume), y, { steps: 4 });
    await this.page.mouse.up();
    await expect(slider).toHaveAttribute('aria-valuenow', String(volume));
  }

  async toggleSounds(...soundIds: SoundId[]): Promise<void> {
    for (const soundId of soundIds) await this.getControl('switch', this.t(`soundNames.${soundId}`)).click();
  }

  async enableSound(soundId: SoundId, volume: number): Promise<void> {
    await this.toggleSounds(soundId);
    await this.dragSlider(
      this.t('sounds.volumeLabel', { soundName: this.t(`soundNames.${soundId}`) }),
      volume,
    );
  }

  async selectTimer(minutes: number): Promise<void> {
    await this.getControl('radio', this.t('duration.spokenMinutes', { count: minutes })).click();
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate((value) => devControls.advanceTime(value), durationMs);
  }

  async playForDuration(durationMs: number): Promise<void> {
    await this.pressButton(this.t('player.play'));
    await this.advanceTime(durationMs);
  }

  async seedHistory(dayCount: number): Promise<void> {
    await this.page.evaluate((count) => devControls.seedHistory(count), dayCount);
  }
}
