import { createI18n, loadEveryLanguage } from '@/i18n';
import { rememberWords } from './rememberWords';

const stringsIn = (group, prefix = '') =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name.replace(/_(zero|one|many|other)$/, ''), value]]
      : stringsIn(value, `${prefix}${name}.`),
  );

it('words every string of every language as i18next does', async () => {
  const i18n = createI18n();
  const strings = stringsIn(i18n.getResourceBundle('en', 'translation'));
  for (const t of await loadEveryLanguage(i18n)) {
    const quick = rememberWords({ t, format: {} }).t;
    for (const [key, text] of strings) {
      const names = [...text.matchAll(/\{\{(.*?)\}\}/g)].map(found => found[1]);
      const words = Object.fromEntries(names.map(name => [name, `<${name}>`]));
      for (const count of [0, 1, 2, 1e6]) {
        const values = { ...words, count };
        expect(quick(key, values)).toBe(t(key, values));
      }
    }
  }
});

it.each(['{{total}}', '$t(common.cancel)', '$& $1 $$', '<b>&amp;', ''])(
  'leaves the text %j as it was typed',
  total => {
    const { t } = rememberWords({ t: createI18n().t, format: {} });

    expect(t('common.seeAll', { total })).toBe(`See all ${total}`);
    expect(t('common.seeAll', { total: 0 })).toBe('See all 0');
  },
);
