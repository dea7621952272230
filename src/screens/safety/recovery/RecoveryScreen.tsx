import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { hasNoOwner, type StartFailure } from '@/domain/safety/lifeCycle';
import { start } from '@/store/lifeCycle/start';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FailureLogButton } from '../../components/FailureLog';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { useOverlay } from '../../components/overlay/useOverlay';
import type { ScreenProps } from '../../components/screenProps';
import { Text } from '../../components/Text';
import { ResetSheet } from './ResetSheet';

/** For a database that will not open. Only the typed reset deletes it. */
export default function RecoveryScreen({
  navigation,
}: ScreenProps<'Recovery'>): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const failure = useAppSelector(state => state.app.phase as StartFailure);
  const diskFull = useAppSelector(state => state.app.lastStart.diskFull);

  return (
    <Screen
      root
      title={t('common.appName')}
      footer={
        <Button
          label={t('common.tryAgain')}
          onPress={() => dispatch(start())}
        />
      }
    >
      <EmptyState
        title={t(`recovery.${failure}.title`)}
        text={t(`recovery.${failure}.text`)}
      >
        <FailureLogButton />
      </EmptyState>
      {diskFull && <Notice tone="caution" text={t('recovery.diskFull')} />}
      {!hasNoOwner(failure) && (
        <Card>
          <Text ink="neutral">{t('recovery.otherWays')}</Text>
          <Button
            kind="secondary"
            label={t('actions.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            kind="danger"
            label={t('actions.reset')}
            onPress={() => present(close => <ResetSheet onClose={close} />)}
          />
        </Card>
      )}
    </Screen>
  );
}
