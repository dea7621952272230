import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '../../../src/domain/records';

/** The phone's locale for each language of the app. */
export const LOCALES = { en: 'en-US', es: 'es-ES', pt: 'pt-BR' };

const flat = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flat(value, `${prefix}${key}.`),
  );

/** A language's strings by their dotted keys. */
export const wordsOf = language =>
  new Map(
    readdirSync(`src/i18n/${language}`)
      .filter(name => name.endsWith('.json'))
      .flatMap(name =>
        flat(JSON.parse(readFileSync(`src/i18n/${language}/${name}`, 'utf8'))),
      ),
  );

const escaped = text => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** Turns a key, or else the words themselves, into the source of a RegExp. */
export function patternsOf(language) {
  const words = wordsOf(language);
  return name =>
    (words.get(name) ?? name)
      .split(/{{\w+}}/)
      .map(escaped)
      .join('.+')
      .replace(/\s/g, '\\s');
}

const lengthOf = language => [...wordsOf(language).values()].join('').length;

export const [LONGEST_LANGUAGE] = LANGUAGES.toSorted(
  (a, b) => lengthOf(b) - lengthOf(a),
);
