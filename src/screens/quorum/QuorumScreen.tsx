import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function QuorumScreen(): ReactNode {
  return <Screen title="Quorum" />;
}
