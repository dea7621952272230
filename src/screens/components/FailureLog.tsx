import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { logFailure } from '@/helper/log';
import { inOneLine } from '@/helper/text';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { shareFailureLog } from '@/store/failureLog';
import { Button, type ButtonAction } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './overlay/Sheet';
import { useOverlay } from './overlay/useOverlay';
import { Text } from './Text';

// A sheet, because the crash screen has no navigator.
function FailureLogSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, format } = useWording();
  const { log } = useServices();
  const dispatch = useAppDispatch();
  const [failed, setFailed] = useState(false);
  const newestFirst = [...log.entries()].reverse();

  function share(): void {
    setFailed(false);
    const title = inOneLine([t('common.appName'), t('failureLog.title')]);
    dispatch(shareFailureLog(title)).catch(error => {
      logFailure('log.share')(error);
      setFailed(true);
    });
  }

  return (
    <Sheet title={t('failureLog.title')} onClose={onClose}>
      {newestFirst.length === 0 ? (
        <Text ink="neutral">{t('failureLog.empty')}</Text>
      ) : (
        <>
          <Text ink="neutral">{t('failureLog.text')}</Text>
          <ErrorNotice text={failed ? t('failureLog.notShared') : null} />
          <Button
            kind="secondary"
            icon={Share}
            label={t('failureLog.share')}
            onPress={share}
          />
        </>
      )}
      {newestFirst.map(({ at, label, kind }, index) => (
        <View key={index}>
          <Text size="caption" ink="neutral">
            {format.moment(at)}
          </Text>
          <Text selectable>{inOneLine([label, kind])}</Text>
        </View>
      ))}
    </Sheet>
  );
}

/** The action that shows what has gone wrong on this phone. */
export function useFailureLog(): ButtonAction {
  const { t } = useWording();
  const { present } = useOverlay();
  return {
    label: t('failureLog.title'),
    onPress: () => present(close => <FailureLogSheet onClose={close} />),
  };
}

export function FailureLogButton(): ReactNode {
  return <Button kind="secondary" {...useFailureLog()} />;
}
