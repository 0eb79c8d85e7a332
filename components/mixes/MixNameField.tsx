import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InlineWarning } from '@/components/ui/InlineWarning';
import type { SavedMixError } from '@/domain/savedMix';
import { formatSavedMixError } from '@/i18n/formatSavedMixError';
import { colors, fontFamilies, MAX_FONT_SCALE, spacing } from '@/theme';

interface Props {
  value: string;
  error: SavedMixError | null;
  onChangeText: (value: string) => void;
  onSubmitEditing: () => void;
}

export function MixNameField({ error, ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="overline">{t('mixes.nameLabel')}</AppText>
      <TextInput
        aria-label={t('mixes.nameLabel')}
        placeholder={t('mixes.namePlaceholder')}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        returnKeyType="done"
        submitBehavior="submit"
        autoComplete="off"
        autoFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { borderColor: error ? colors.warning : colors.accentText }]}
        {...inputProps}
      />
      {error && <InlineWarning message={formatSavedMixError(t, error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: 16,
    borderWidth: 1.5,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    // The border already marks the focused field.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
