import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function RestoreScreen(): ReactNode {
  return <Screen title="Restore" />;
}
