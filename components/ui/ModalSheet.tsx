import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import type { SheetTransition } from '@/hooks/useSheetTransition';
import { colors, radii, sizes, spacing } from '@/theme';

import { Glow } from './Glow';
import { ModalFrame } from './ModalFrame';

const GLOW_HEIGHT = 220;

interface Props {
  label: string;
  transition: SheetTransition;
  /** `header` and `footer` stay in place while `children` scroll. */
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function ModalSheet({ label, transition, header, footer, children }: Props): ReactNode {
  const { offset, closedOffset, swipeGesture, closeSheet } = transition;
  const insets = useSafeAreaInsets();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / closedOffset }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const paddingBottom = Math.max(insets.bottom + spacing.xs, spacing.lg);

  return (
    <ModalFrame label={label} kind="sheet" scrimStyle={scrimStyle} onDismiss={closeSheet}>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={[styles.sheet, { paddingBottom }, slideStyle]}>
          <Svg width="100%" height={GLOW_HEIGHT} style={styles.glow}>
            <Glow cx="50%" cy={0} rx="90%" ry={GLOW_HEIGHT} color={colors.sheetGlow} opacity={1} />
          </Svg>
          <View style={styles.handle} />
          {header && <View style={styles.section}>{header}</View>}
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
          <View style={styles.section}>{footer}</View>
        </Animated.View>
      </GestureDetector>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    marginTop: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  glow: { position: 'absolute', top: 0 },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: colors.control },
  scrollView: { flexGrow: 0 },
  section: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
