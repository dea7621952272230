import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useWording } from '@/hooks/useWording';
import { useDialog } from '../components/overlay/useDialog';

interface Guard {
  mayLeave: () => Promise<boolean>;
  /** The columns have done their job, so leaving asks nothing. */
  lift: () => void;
}

/** Asks before columns that were matched by hand are lost, by any way back. */
export function useMatchGuard(isMatchedByHand: boolean): Guard {
  const { t } = useWording();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isLifted = useRef(false);

  const mayLeave = async (): Promise<boolean> =>
    !isMatchedByHand ||
    isLifted.current ||
    dialog.confirm({
      title: t('import.leave.title'),
      text: t('import.leave.text'),
      yes: t('common.discard'),
      no: t('fields.leave.stay'),
      destructive: true,
    });
  usePreventRemove(isMatchedByHand, async ({ data }) => {
    if (await mayLeave()) {
      navigation.dispatch(data.action);
    }
  });
  return {
    mayLeave,
    lift: () => {
      isLifted.current = true;
    },
  };
}
