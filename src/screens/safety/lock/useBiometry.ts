import { useEffect, useState } from 'react';
import { logFailure } from '@/helper/log';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import type { BiometricPrompt, Biometry } from '@/services/keychain';

interface Sensor {
  /** What is enrolled on this phone. Null until that is known. */
  biometry: Biometry | null;
  prompt: BiometricPrompt;
}

export function useBiometry(): Sensor {
  const { t } = useWording();
  const { keychain } = useServices();
  const [biometry, setBiometry] = useState<Biometry | null>(null);
  useEffect(() => {
    keychain.biometry().then(setBiometry, logFailure('keychain.biometry'));
  }, [keychain]);
  const prompt = { title: t('lock.prompt'), cancel: t('common.cancel') };
  return { biometry, prompt };
}
