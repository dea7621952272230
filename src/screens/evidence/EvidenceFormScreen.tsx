import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function EvidenceFormScreen(): ReactNode {
  return <Screen title="EvidenceForm" />;
}
