import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function ExportScreen(): ReactNode {
  return <Screen title="Export" />;
}
