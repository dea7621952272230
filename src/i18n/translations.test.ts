import { CSV_HEADINGS } from '@/domain/export/csvColumns';
import { LANGUAGES } from '@/domain/records';
import { createI18n, switchLanguage } from '.';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{(.*?)}}/g;

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[path + name, value]]
      : flatten(value, `${path}${name}.`),
  );
const stringsOf = language =>
  Object.fromEntries(flatten(require(`./${language}`).default));
const placeholdersIn = text =>
  [...text.matchAll(PLACEHOLDER)].map(([, name]) => name).sort();

async function translator(language) {
  const i18n = createI18n();
  await switchLanguage(i18n, language);
  return i18n.t;
}

const ENGLISH = stringsOf('en');
const englishFor = key =>
  ENGLISH[key] ?? ENGLISH[key.replace(PLURAL, '_other')];

describe.each(LANGUAGES)('%s', language => {
  const strings = stringsOf(language);
  const keysWhere = isWrong =>
    Object.keys(strings).filter(key =>
      isWrong(strings[key], englishFor(key) ?? ''),
    );

  test('has every key, in each of its plural forms, and no other', () => {
    const rules = new Intl.PluralRules(language);
    const forms = [...rules.resolvedOptions().pluralCategories];
    // Without a form of its own, 0 would read as the singular.
    if (rules.select(0) === 'one') {
      forms.push('zero');
    }
    const wanted = new Set(
      Object.keys(ENGLISH).flatMap(key =>
        forms.map(form => key.replace(PLURAL, `_${form}`)),
      ),
    );
    expect({
      missing: [...wanted].filter(key => !(key in strings)),
      extra: Object.keys(strings).filter(key => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has no empty string or stray space', () => {
    expect(keysWhere(text => /^$|^\s|\s$|\s\s/.test(text))).toEqual([]);
  });

  test('has the placeholders of the English, and no broken one', () => {
    const differs = (text, english) =>
      placeholdersIn(text).join() !== placeholdersIn(english).join() ||
      /[{}]/.test(text.replace(PLACEHOLDER, ''));
    expect(keysWhere(differs)).toEqual([]);
  });

  test('keeps no-break spaces', () => {
    const lost = (text, english) =>
      english.includes('\u00a0') && !text.includes('\u00a0');
    expect(keysWhere(lost)).toEqual([]);
  });

  test('quotes a label in the words that the screen shows', () => {
    const misquotes = (text, english) =>
      [...english.matchAll(/“(.*?)”/g)].some(([, quoted]) => {
        const labels = Object.keys(ENGLISH).filter(k => ENGLISH[k] === quoted);
        return (
          labels.length > 0 && !labels.some(key => text.includes(strings[key]))
        );
      });
    expect(keysWhere(misquotes)).toEqual([]);
  });

  test('tells apart the words that an import reads back', () => {
    const under = path => Object.keys(ENGLISH).filter(k => k.startsWith(path));
    for (const keys of [
      Object.values(CSV_HEADINGS),
      under('terms.status.'),
      under('terms.repeat.'),
      ['export.yes', 'export.no'],
    ]) {
      const words = keys.map(key => strings[key].toLowerCase());
      expect(words).toEqual([...new Set(words)]);
    }
  });

  test('leaves typed text as it is in every sentence', async () => {
    const t = await translator(language);
    for (const [key, text] of Object.entries(strings)) {
      const names = placeholdersIn(text);
      // Each value also names every placeholder of its own sentence.
      const echo = names.map(name => `{{${name}}} {{- ${name}}}`).join(' ');
      const typed = name =>
        `${name}: ${echo} {{name}} $t(a) $t(common.ok) $& $1 $$ <b> {{`;
      const replace = Object.fromEntries(names.map(n => [n, typed(n)]));
      expect(t(key, { replace })).toBe(
        text.replace(PLACEHOLDER, (_, name) => typed(name)),
      );
    }
  });
});

test.each([
  ['en', ['0 debts', '1 debt', '2 debts', '1000000 debts']],
  ['es', ['0 deudas', '1 deuda', '2 deudas', '1000000 de deudas']],
  ['pt', ['0 dívidas', '1 dívida', '2 dívidas', '1000000 de dívidas']],
])('%s counts from none to a million', async (language, wanted) => {
  const t = await translator(language);
  expect(
    [0, 1, 2, 1_000_000].map(count => t('common.debtCount', { count })),
  ).toEqual(wanted);
});
