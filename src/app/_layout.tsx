import type { ReactNode } from 'react';
import { FirstLoadScreen } from '@/features/first-load/first-load-screen';
import { RootLayout } from '@/features/shell/root-layout';

export default function Layout(): ReactNode {
  return <RootLayout firstLoad={<FirstLoadScreen />} />;
}
