import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/createServices';

interface Props {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
    </ServicesContext>
  );
}
