import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { replaceForgottenPin, tryPin } from '@/store/safety/lock/unlock';
import { Button } from '../../components/Button';
import { useOverlay } from '../../components/overlay/useOverlay';
import type { IconKey } from './Keypad';
import { NewPinSheet } from './NewPinSheet';
import { PinPad } from './PinPad';
import { useDelay } from './useDelay';

/** `newPin` means that "Forgot PIN?" has just replaced it. */
export type Proof = 'proved' | 'newPin';

interface Props {
  shortcut?: IconKey | null;
  onPassed?: (proof: Proof) => void;
}

/** Asks for the PIN, wherever that is, under one count of wrong tries. */
export function PinCheck({ shortcut, onPassed }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { present } = useOverlay();
  const [problem, setProblem] = useState<string | null>(null);
  const attempt = useAttempt(setProblem);
  const minutes = useDelay();

  async function check(pin: string): Promise<void> {
    setProblem(null);
    const result = await dispatch(tryPin(pin));
    if (result === 'right') {
      onPassed?.('proved');
    } else if (result !== 'delayed') {
      setProblem(t(`lock.result.${result}`));
    }
  }

  async function recover(): Promise<void> {
    // The only part of the lock that needs the form libraries.
    const { ForgotPinSheet } = await import('./ForgotPinSheet');
    const code = await present<string>(close => (
      <ForgotPinSheet onClose={close} />
    ));
    const pin =
      code && (await present<string>(close => <NewPinSheet onClose={close} />));
    if (code && pin) {
      const kept = await dispatch(replaceForgottenPin(code, pin));
      if (kept) {
        toast(t('lock.pinChanged'));
      } else {
        toast(t('lock.forgot.pinNotKept'), 'error');
      }
      onPassed?.(kept ? 'newPin' : 'proved');
    }
  }

  return (
    <>
      <PinPad
        onEntered={check}
        problem={minutes > 0 ? t('lock.wait', { count: minutes }) : problem}
        disabled={minutes > 0}
        shortcut={shortcut}
      />
      <View style={styles.middle}>
        <Button
          kind="link"
          label={t('lock.forgot.title')}
          onPress={() => attempt(recover)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { alignSelf: 'center', maxWidth: '100%' },
});
