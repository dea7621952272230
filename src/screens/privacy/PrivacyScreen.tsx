import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';

export default function PrivacyScreen(): ReactNode {
  return <Screen title="Privacy" />;
}
