import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS presents a modal route above the whole root view. On Android, a later sibling already covers it. */
export function AboveModals({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}
