import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppPressable } from '@/components/ui/AppPressable';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SoundBadge } from '@/components/ui/SoundBadge';
import type { SavedMix } from '@/domain/savedMix';
import { sortForTitle } from '@/domain/sound';
import { formatMixTitle } from '@/i18n/formatPlayback';
import { colors, spacing } from '@/theme';

interface Props {
  savedMix: SavedMix;
  isSelected: boolean;
  onApply: () => void;
}

export function SavedMixRow({ savedMix: { id, name, sounds }, isSelected, onApply }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const soundIds = sortForTitle(sounds.map(({ soundId }) => soundId));
  const caption = formatMixTitle(t, soundIds);

  function openDialog(pathname: '/name-mix' | '/delete-mix'): void {
    setIsExpanded(false);
    router.navigate({ pathname, params: { mixId: id } });
  }

  return (
    <View>
      <View style={styles.row}>
        <AppPressable
          role="radio"
          label={name}
          accessibilityHint={caption}
          aria-checked={isSelected}
          hasHaptic
          onPress={onApply}
          style={styles.applyButton}
        >
          <ListRow
            leading={<SoundBadge soundId={soundIds[0]} />}
            title={name}
            caption={caption}
            trailing={isSelected && <AppIcon name="check" />}
          />
        </AppPressable>
        <IconButton
          icon={isExpanded ? 'expand-less' : 'more-horiz'}
          color={colors.textSecondary}
          label={t('mixes.optionsLabel', { name })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View style={styles.options}>
          <ButtonRow>
            <ActionButton
              variant="secondary"
              label={t('mixes.rename')}
              onPress={() => openDialog('/name-mix')}
            />
            <ActionButton
              variant="secondary"
              label={t('mixes.delete')}
              onPress={() => openDialog('/delete-mix')}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  applyButton: { flex: 1 },
  options: { paddingBottom: spacing.md },
});
