import { useTranslation } from 'react-i18next';
import { CURRENCIES, unitOf } from '@/domain/money/currencies';
import type { Language, MoneyUnit } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { CURRENCY_NAMES } from '@/i18n/currencyNames';
import { usePicker } from '../components/overlay/usePicker';

interface CurrencyPicker {
  describe: (currency: string) => string;
  pick: (current: string) => Promise<MoneyUnit | undefined>;
}

export function useCurrencyPicker(): CurrencyPicker {
  const { t, i18n } = useTranslation();
  const pickFrom = usePicker();
  const names = CURRENCY_NAMES[i18n.language as Language];
  const describe = (currency: string): string =>
    inOneLine([currency, names[currency]]);

  return {
    describe,
    async pick(current) {
      const codes = new Set([
        current,
        ...CURRENCIES.map(unit => unit.currency),
      ]);
      const picked = await pickFrom({
        title: t('terms.setting.currency'),
        options: [...codes].map(value => ({ value, label: describe(value) })),
        chosen: current,
      });
      return picked ? unitOf(picked) : undefined;
    },
  };
}
