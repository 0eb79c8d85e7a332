import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

/** Fades in when mounted and out when unmounted. Reanimated skips both under Reduce Motion. */
export function FadeTransition(props: ViewProps): ReactNode {
  return <Animated.View entering={FadeIn} exiting={FadeOut} {...props} />;
}
