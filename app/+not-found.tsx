import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorPage } from '@/components/ErrorPage';

export default function NotFoundRoute(): ReactNode {
  return <ErrorPage errorType="notFound" onAction={() => router.dismissTo('/')} />;
}
