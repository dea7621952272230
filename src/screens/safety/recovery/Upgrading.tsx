import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { PlainScreen } from '../../components/layout/PlainScreen';
import { ProgressBar } from '../../components/ProgressBar';

/** Shows while a start is bringing a large record up to today's version. */
export function Upgrading(): ReactNode {
  const { t } = useWording();
  const percent = useAppSelector(state => state.app.upgradePercent);
  const title = t('progress.upgrade');
  return (
    percent !== undefined && (
      <PlainScreen title={title} text={t('progress.upgradeText')}>
        <ProgressBar label={title} percent={percent} />
      </PlainScreen>
    )
  );
}
