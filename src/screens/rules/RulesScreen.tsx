import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function RulesScreen(): ReactNode {
  return <Screen root title="Rules" />;
}
