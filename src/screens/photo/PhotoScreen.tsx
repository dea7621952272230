import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function PhotoScreen(): ReactNode {
  return <Screen title="Photo" />;
}
