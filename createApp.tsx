import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/components/ServicesProvider';
import type { Services } from '@/services/createServices';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Returns the root component that both entry points register. */
export function createApp(services: Services): () => ReactNode {
  return function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  };
}
