import type { ReactNode } from 'react';
import { TabPage } from '@/components/navigation/tab-page';

export function DayScreen(): ReactNode {
  return <TabPage />;
}
