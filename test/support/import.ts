import { readFileSync } from 'node:fs';
import { lacksName, startsTicked, totalOf } from '@/domain/import/entries';
import { readFile } from '@/domain/import/file';
import { previewOf } from '@/domain/import/preview';
import { createFormatter } from '@/domain/wording/formatter';
import { unitOf } from '@/domain/money/currencies';
import { createI18n } from '@/i18n';
import { CURRENCY_NAMES } from '@/i18n/currencyNames';
import { atOnce } from '@/helper/progress';
import { regionOf } from './money';
import { TODAY } from './records';

const t = createI18n().getFixedT('en');

export const sample = name => readFileSync(`test/cases/import/${name}`);

/**
 * Takes a file's text or bytes as far as the preview. `debts` are those that start ticked.
 * `problem` is set when the file is refused outright.
 */
export async function preview(
  content,
  {
    currency = 'EUR',
    locale = 'en-US',
    answers = {},
    saved = [],
    languages = [t],
    today = TODAY,
  } = {},
) {
  const format = createFormatter(regionOf(locale), unitOf(currency));
  const bytes = new Uint8Array(Buffer.from(content));
  const file = await readFile(bytes, format.amounts.rules, languages);
  if (typeof file === 'string') {
    return { problem: file };
  }
  const sheet = file.sheets[file.likeliest];
  const currencyNames = Object.values(CURRENCY_NAMES)
    .map(names => names[currency])
    .join(' ');
  const context = { t, format, saved, currencyNames, today };
  const shown = atOnce(previewOf(sheet, { answers }, context));
  const { rows } = shown;
  const ticked = rows.filter(startsTicked);
  const byLine = what =>
    Object.fromEntries(rows.filter(what).map(row => [row.line, what(row)]));
  return {
    ...shown,
    sheet,
    sheets: file.sheets,
    debts: ticked.map(({ debt }) => debt),
    balances: ticked.map(({ debt }) => debt.confirmedBalance),
    total: totalOf(ticked),
    asked: shown.questions.flatMap(({ options }) =>
      options.map(({ label, detail }) => `${label}: ${detail}`),
    ),
    doubts: byLine(row => (lacksName(row) ? 'noName' : row.doubt?.kind)),
    problems: byLine(row => row.remarks.map(one => one.problem).join()),
  };
}
