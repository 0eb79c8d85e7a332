import type { SoundId } from '@/domain/sound';

interface RecordingCredit {
  soundId: SoundId;
  author: string;
  editor?: string;
  license: 'ccBy' | 'cc0' | 'publicDomain';
  sourceUrl: string;
}

export const CC_BY_LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export const RECORDING_CREDITS: RecordingCredit[] = [
  {
    soundId: 'rain',
    author: 'alex36917',
    editor: 'Porrumentzio',
    license: 'ccBy',
    sourceUrl: 'https://freesound.org/people/alex36917/sounds/524605/',
  },
  {
    soundId: 'campfire',
    author: 'ezwa',
    license: 'publicDomain',
    sourceUrl: 'https://soundbible.com/1543-Fireplace.html',
  },
  {
    soundId: 'waves',
    author: 'Luftrum',
    editor: 'Porrumentzio',
    license: 'ccBy',
    sourceUrl: 'https://freesound.org/people/Luftrum/sounds/48412/',
  },
  {
    soundId: 'wind',
    author: 'Felix Blume',
    license: 'cc0',
    sourceUrl: 'https://freesound.org/people/felix.blume/sounds/217506/',
  },
];
