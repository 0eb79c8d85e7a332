import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, MAX_FONT_SCALE, radii } from '@/theme';

import { AppIcon, type GlyphName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** Fits "90 min" at font scale 1. */
const MIN_CHIP_WIDTH = 50;
const GAP = 6;
/** Three chips to a row, when all do not fit on one. */
const WRAPPED_CHIP_WIDTH = '30%';

export interface ChipOption<Value> {
  value: Value;
  /** The accessible name, and the visible text unless `shortLabel` or `icon` is set. */
  label: string;
  shortLabel?: string;
  icon?: GlyphName;
}

interface Props<Value> {
  label: string;
  options: ChipOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value>({ label, options, selectedValue, onSelect }: Props<Value>): ReactNode {
  const minChipWidth = MIN_CHIP_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [groupWidth, setGroupWidth] = useState(Infinity);
  const fitsOneRow = options.length * (minChipWidth + GAP) - GAP <= groupWidth;
  const sizeStyle = fitsOneRow ? styles.inlineTarget : [styles.wrappedTarget, { minWidth: minChipWidth }];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setGroupWidth(event.nativeEvent.layout.width)}
      style={styles.group}
    >
      {options.map((option) => (
        <AppPressable
          key={option.label}
          role="radio"
          label={option.label}
          accessibilityHint={label}
          aria-checked={option.value === selectedValue}
          hasHaptic
          onPress={() => onSelect(option.value)}
          style={[styles.target, sizeStyle]}
        >
          <View style={[styles.chip, option.value === selectedValue && styles.selectedChip]}>
            {option.icon ? (
              <AppIcon name={option.icon} color={colors.text} />
            ) : (
              <AppText variant="chip">{option.shortLabel ?? option.label}</AppText>
            )}
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 2 },
  target: { flexGrow: 1, paddingVertical: 2 },
  inlineTarget: { flexBasis: 0 },
  wrappedTarget: { flexBasis: WRAPPED_CHIP_WIDTH },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
});
