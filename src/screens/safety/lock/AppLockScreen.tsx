import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import {
  switchBiometricsOff,
  switchBiometricsOn,
} from '@/store/safety/lock/settings';
import { ViewCodeRow } from '../backup/ViewCodeRow';
import { Card, RowCard } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import type { Proof } from './PinCheck';
import { useBiometry } from './useBiometry';
import { useOwnerCheck } from './useOwnerCheck';
import { useLockChanges } from './useLockChanges';

export default function AppLockScreen(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { lockOn, biometricsOn } = useAppSelector(selectDevice);
  const { biometry, prompt } = useBiometry();
  const { switchOn, switchOff, replacePin } = useLockChanges();
  const isOwner = useOwnerCheck();
  const { attempt, failure } = useInlineAttempt();

  const asOwner = (change: (proof: Proof) => Promise<void>): Promise<void> =>
    attempt(async () => {
      const proof = await isOwner();
      if (proof) {
        await change(proof);
      }
    });

  const switchBiometrics = (on: boolean): Promise<void> =>
    dispatch(on ? switchBiometricsOn(prompt) : switchBiometricsOff());

  return (
    <Screen title={t('actions.appLock')}>
      <RowCard>
        <Toggle
          kind="switch"
          label={t('actions.appLock')}
          hint={t('lock.hint')}
          value={lockOn}
          onChange={on => asOwner(on ? switchOn : switchOff)}
        />
        {lockOn && biometry && (
          <Toggle
            kind="switch"
            label={t(`lock.${biometry}.label`)}
            hint={t(`lock.${biometry}.hint`)}
            value={biometricsOn}
            onChange={on => asOwner(() => switchBiometrics(on))}
          />
        )}
        {lockOn && (
          <Row
            chevron
            icon={RectangleEllipsis}
            title={t('lock.changePin')}
            onPress={() => asOwner(replacePin)}
          />
        )}
        {lockOn && <ViewCodeRow />}
      </RowCard>
      <ErrorNotice text={failure} />
      <Card>
        <Text heading={2} size="body">
          {t('lock.about.title')}
        </Text>
        <Text>{t('lock.about.does')}</Text>
        <Text ink="neutral">{t('lock.about.doesNot')}</Text>
      </Card>
    </Screen>
  );
}
