import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

function returnToSounds(): void {
  router.dismissTo('/');
}

/** Replaces the content of a modal route that a link opened when it has nothing to show. */
export function DismissedModal(): ReactNode {
  useFocusEffect(returnToSounds);
  return null;
}
