// Writes the currency picker's names from Node's Unicode CLDR data, because
// Hermes has no Intl.DisplayNames. Run it after updating dinero.js:
//   node scripts/currency-names.mjs
import { writeFileSync } from 'node:fs';
import * as currencies from 'dinero.js/currencies';

// Names that CLDR lacks. The English is ISO 4217's; the rest are model-written.
const MISSING_NAMES = {
  en: { XAD: 'Arab Accounting Dinar' },
  es: { VED: 'bolívar digital', XAD: 'dinar árabe de cuenta' },
  pt: {
    UYW: 'unidade previdenciária uruguaia',
    VED: 'bolívar digital',
    XAD: 'dinar árabe de conta',
  },
};

for (const [language, missing] of Object.entries(MISSING_NAMES)) {
  const cldr = new Intl.DisplayNames(language, {
    type: 'currency',
    fallback: 'none',
  });
  const names = {};
  for (const code of Object.keys(currencies).sort()) {
    const name = cldr.of(code) ?? missing[code];
    if (!name) {
      throw new Error(`Add a name for ${code} to MISSING_NAMES.${language}.`);
    }
    names[code] = name[0].toLocaleUpperCase(language) + name.slice(1);
  }
  writeFileSync(
    new URL(`../src/i18n/currencies/${language}.json`, import.meta.url),
    `${JSON.stringify(names, null, 2)}\n`,
  );
}
