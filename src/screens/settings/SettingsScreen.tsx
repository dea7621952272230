import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function SettingsScreen(): ReactNode {
  return <Screen root title="Settings" />;
}
