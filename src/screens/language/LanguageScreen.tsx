import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function LanguageScreen(): ReactNode {
  return <Screen title="Language" />;
}
