import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function OnCallScreen(): ReactNode {
  return <Screen title="OnCall" />;
}
