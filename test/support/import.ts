import { previewOf } from '@/domain/import/preview';
import { readSheet } from '@/domain/import/sheet';
import { createFormatter } from '@/domain/wording/formatter';
import { unitOf } from '@/domain/money/currencies';
import { createI18n } from '@/i18n';
import { CURRENCY_NAMES } from '@/i18n/currencyNames';
import { regionOf } from './money';

const t = createI18n().getFixedT('en');

/** Takes a file's text as far as the preview. `problem` is set when the file is refused outright. */
export function previewText(
  text,
  {
    currency = 'EUR',
    locale = 'en-US',
    answers = {},
    saved = [],
    languages = [t],
  } = {},
) {
  const format = createFormatter(regionOf(locale), unitOf(currency));
  const sheet = readSheet(text, format.amounts.rules, languages);
  if (typeof sheet === 'string') {
    return { problem: sheet };
  }
  const currencyNames = Object.values(CURRENCY_NAMES).map(
    names => names[currency],
  );
  const context = { t, format, saved, currencyNames };
  const preview = previewOf(sheet, sheet.columns, answers, context);
  const ofType = type => preview.entries.filter(entry => entry.type === type);
  return {
    ...preview,
    sheet,
    debts: ofType('debt').map(({ debt }) => debt),
    balances: ofType('debt').map(({ debt }) => debt.confirmedBalance),
    unreadable: Object.fromEntries(
      ofType('unreadable').map(({ line, reasons }) => [
        line,
        reasons.join(' '),
      ]),
    ),
    skipped: ofType('skipped').map(({ line }) => line),
  };
}
