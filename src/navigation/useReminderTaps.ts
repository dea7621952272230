import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useOverlay } from '@/screens/components/overlay/useOverlay';

/** Opens a tapped reminder's debt. It never buries a form: a sheet is waited for, and a screen asks before it goes. */
export function useReminderTaps(): void {
  const { scheduler } = useServices();
  const { whenClear } = useOverlay();
  const navigation = useNavigation();
  useEffect(
    () =>
      scheduler.onOpen(async debtId => {
        await whenClear();
        const detail = { name: 'DebtDetail', params: { debtId } };
        navigation.dispatch(({ routes: [tabs] }) =>
          CommonActions.reset({
            routes: [{ key: tabs.key, name: tabs.name }, detail],
          }),
        );
      }),
    [navigation, scheduler, whenClear],
  );
}
