import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { IconMessage } from '@/components/ui/IconMessage';
import { ListGroup } from '@/components/ui/ListGroup';
import { Panel } from '@/components/ui/Panel';
import type { SavedMix } from '@/domain/savedMix';
import { useAppStore } from '@/hooks/useAppStore';
import { useMatchingMix } from '@/hooks/useMatchingMix';
import { colors } from '@/theme';

import { SavedMixRow } from './SavedMixRow';

/** The sheet opens with these rows, which fill a phone's screen. The others render after it has opened. */
const INITIAL_ROW_COUNT = 12;

export function SavedMixList({ onApply }: { onApply: (savedMix: SavedMix) => void }): ReactNode {
  const { t } = useTranslation();
  const mixes = useAppStore('savedMixes', (state) => state.mixes);
  const matchingMix = useMatchingMix();
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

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
      {mixes.slice(0, rowCount).map((savedMix) => (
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
