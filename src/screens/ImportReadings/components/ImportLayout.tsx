import type { ReactElement, ReactNode } from 'react';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';

interface ImportLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

export function ImportLayout({
  footer,
  children,
}: ImportLayoutProps): ReactElement {
  return (
    <ScreenLayout
      header={<ScreenHeader title="Import readings" />}
      footer={footer}
    >
      {children}
    </ScreenLayout>
  );
}
