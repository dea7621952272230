import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function DebtHistoryScreen(): ReactNode {
  return <Screen title="DebtHistory" />;
}
