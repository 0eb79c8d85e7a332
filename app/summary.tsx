import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { SummarySheet } from '@/components/summary/SummarySheet';
import { DismissedModal } from '@/components/ui/DismissedModal';
import { useServices } from '@/hooks/useServices';

export default function SummaryRoute(): ReactNode {
  const { stores, playbackController } = useServices();
  const navigation = useNavigation();
  const [playback] = useState(stores.playback.getState);

  // Done, Android Back, a swipe and a tap on the scrim all remove the route.
  useEffect(() => {
    if (playback.status !== 'stopped') return;
    return navigation.addListener('beforeRemove', () => playbackController.closeSummary());
  }, [navigation, playbackController, playback]);

  return playback.status === 'stopped' ? <SummarySheet session={playback.session} /> : <DismissedModal />;
}
