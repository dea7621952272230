import type { MoneyUnit } from '@/domain/records';
import { useAppDispatch, useSettings } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { changeCurrency } from '@/store/settings/settings';
import { useDialog } from '../components/overlay/useDialog';
import { useCurrencyPicker } from './useCurrencyPicker';

/** Picks a currency, says what changing it means, and changes it. */
export function useCurrencyChange(): () => Promise<void> {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const dialog = useDialog();
  const { pick } = useCurrencyPicker();
  const attempt = useAttempt(text =>
    dialog.tell({ title: t('settings.currency.failed'), text }),
  );
  const hundred = (unit: MoneyUnit): string =>
    format.money(100 * 10 ** unit.exponent, unit);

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
        await dispatch(changeCurrency(unit));
      }
    });
}
