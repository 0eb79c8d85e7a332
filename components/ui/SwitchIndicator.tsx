import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '@/theme';

const TIMING = { duration: 160 };

interface Props {
  isOn: boolean;
  tint?: string;
}

/** Only draws a switch. The row that contains it is the control. */
export function SwitchIndicator({ isOn, tint = colors.accentText }: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 14 : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.8, TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && { backgroundColor: tint, borderColor: tint }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.base : colors.textSecondary }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 36, height: 22, padding: 2, borderRadius: 11, borderWidth: 1, borderColor: colors.control },
  thumb: { width: 16, height: 16, borderRadius: 8 },
});
