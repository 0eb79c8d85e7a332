import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProblemPage } from '@/components/ProblemPage';

export default function NotFoundRoute(): ReactNode {
  return <ProblemPage problem="notFound" onAction={() => router.dismissTo('/')} />;
}
