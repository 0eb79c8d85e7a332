import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconMessage } from '@/components/ui/IconMessage';
import { ListGroup } from '@/components/ui/ListGroup';
import { Panel } from '@/components/ui/Panel';
import type { SavedMix } from '@/domain/savedMix';
import { useAppStore } from '@/hooks/useAppStore';
import { useMatchingMix } from '@/hooks/useMatchingMix';
import { colors } from '@/theme';

import { SavedMixRow } from './SavedMixRow';

export function SavedMixList({ onApply }: { onApply: (savedMix: SavedMix) => void }): ReactNode {
  const { t } = useTranslation();
  const mixes = useAppStore('savedMixes', (state) => state.mixes);
  const matchingMix = useMatchingMix();

  if (mixes.length === 0) {
    return (
      <Panel>
        <IconMessage
          icon="bookmarks"
          tint={colors.accentText}
          title={t('mixes.emptyTitle')}
          message={t('mixes.emptyMessage')}
        />
      </Panel>
    );
  }
  return (
    <ListGroup>
      {mixes.map((savedMix) => (
        <SavedMixRow
          key={savedMix.id}
          savedMix={savedMix}
          isSelected={savedMix.id === matchingMix?.id}
          onApply={() => onApply(savedMix)}
        />
      ))}
    </ListGroup>
  );
}
