import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function DebtDetailScreen(): ReactNode {
  return <Screen title="DebtDetail" />;
}
