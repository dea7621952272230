import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useOverlay } from '@/screens/components/overlay/useOverlay';

/** These stay underneath with what was typed: none can save a stale copy of a debt or an entry. */
const KEPT = ['Tabs', 'Quorum', 'Plan'];

/** Opens a tapped reminder's debt. An open sheet is waited for, and a changed form asks before it goes. */
export function useReminderTaps(): void {
  const { scheduler } = useServices();
  const { whenClear } = useOverlay();
  const navigation = useNavigation();
  useEffect(
    () =>
      scheduler.onOpen(async debtId => {
        await whenClear();
        const detail = { name: 'DebtDetail', params: { debtId } };
        navigation.dispatch(({ routes }) =>
          CommonActions.reset({
            routes: [
              ...routes
                .filter(({ name }) => KEPT.includes(name))
                .map(({ key, name, params }) => ({ key, name, params })),
              detail,
            ],
          }),
        );
      }),
    [navigation, scheduler, whenClear],
  );
}
