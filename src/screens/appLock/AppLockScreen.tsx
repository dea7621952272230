import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function AppLockScreen(): ReactNode {
  return <Screen title="AppLock" />;
}
