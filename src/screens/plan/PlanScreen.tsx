import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function PlanScreen(): ReactNode {
  return <Screen title="Plan" />;
}
