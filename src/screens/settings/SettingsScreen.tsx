import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Screen } from '../components/layout/Screen';
import { Notice } from '../components/Notice';
import { AppPanel } from './AppPanel';
import { DataPanel } from './DataPanel';
import { ReviewPanel } from './ReviewPanel';

export default function SettingsScreen(): ReactNode {
  const { t } = useWording();
  const usingCopy = useAppSelector(
    ({ app, records }) => records.settings.records[0] === app.remembered,
  );
  return (
    <Screen root title={t('tabs.Settings')}>
      {usingCopy && <Notice tone="caution" text={t('settings.usingCopy')} />}
      <ReviewPanel />
      <DataPanel />
      <AppPanel />
    </Screen>
  );
}
