import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function DecisionScreen(): ReactNode {
  return <Screen title="Decision" />;
}
