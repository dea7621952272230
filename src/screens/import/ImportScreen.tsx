import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function ImportScreen(): ReactNode {
  return <Screen title="Import" />;
}
