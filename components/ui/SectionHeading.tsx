import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="overline" role="heading" style={{ marginTop: 6, marginHorizontal: 6 }}>
      {title}
    </AppText>
  );
}
