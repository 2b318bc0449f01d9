import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>{children}</Card>
    </>
  );
}
