import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function BackupScreen(): ReactNode {
  return <Screen title="Backup" />;
}
