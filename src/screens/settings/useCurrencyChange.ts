import { useNavigation } from '@react-navigation/native';
import type { EntryTable, MoneyUnit } from '@/domain/records';
import type { Obstacle } from '@/domain/settings/currencyChange';
import { useAppDispatch, useSettings } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { changeCurrency, Obstructed } from '@/store/settings/settings';
import { useDialog } from '../components/overlay/useDialog';
import { useCurrencyPicker } from './useCurrencyPicker';
import { useProgress } from '../components/overlay/useProgress';

/** Picks a currency, says what changing it means, and changes it. */
export function useCurrencyChange(): () => Promise<void> {
  const wording = useWording();
  const { t, format } = wording;
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const dialog = useDialog();
  const withProgress = useProgress();
  const { pick } = useCurrencyPicker();
  const attempt = useAttempt(text =>
    dialog.tell({ title: t('settings.currency.failed'), text }),
  );
  const hundred = (unit: MoneyUnit): string =>
    format.money(100 * 10 ** unit.exponent, unit);

  function goTo({ table, record }: Obstacle): void {
    if ('debtId' in record) {
      const resume = { table: table as EntryTable, entryId: record.id };
      navigate('DebtDetail', { debtId: record.debtId, resume });
    } else if (table === 'debts') {
      navigate('DebtForm', { debtId: record.id });
    } else {
      navigate('Plan', { edit: true });
    }
  }

  async function offerWayTo(error: unknown): Promise<void> {
    // The minimum balance is on this very screen.
    if (!(error instanceof Obstructed) || error.obstacle.table === 'settings') {
      throw error;
    }
    const going = await dialog.confirm({
      title: t('settings.currency.failed'),
      text: error.explain(wording),
      yes: t('ledger.goToAmount'),
      no: t('common.notNow'),
    });
    if (going) {
      goTo(error.obstacle);
    }
  }

  return () =>
    attempt(async () => {
      const unit = await pick(settings.currency);
      if (!unit || unit.currency === settings.currency) {
        return;
      }
      const sure = await dialog.confirm({
        title: t('settings.currency.title', { currency: unit.currency }),
        text: t('settings.currency.text', {
          before: hundred(settings),
          after: hundred(unit),
        }),
        yes: t('settings.currency.yes'),
      });
      if (sure) {
        await withProgress(
          { title: t('progress.currency'), onlyIfSlow: true },
          progress => dispatch(changeCurrency(unit, progress)),
        ).catch(offerWayTo);
      }
    });
}
