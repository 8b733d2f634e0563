import { en } from './en';
import { et } from './et';
import { ru } from './ru';

const FORM = /_(one|few|many|other)$/;

const entriesOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : entriesOf(value, `${path}${key}.`),
  );

/** Each key with its placeholders. The forms of a counted phrase must agree, and so fall into one. */
const outlineOf = (catalogue) =>
  new Set(
    entriesOf(catalogue).map(
      ([key, text]) => `${key.replace(FORM, '')} ${(text.match(/{+[^{}]*}+/g) ?? []).sort()}`,
    ),
  );

describe.each(Object.entries({ en, et, ru }))('%s', (language, catalogue) => {
  const entries = entriesOf(catalogue);

  test('has the English keys and placeholders, and no empty text', () => {
    expect(outlineOf(catalogue)).toEqual(outlineOf(en));
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const keys = entries.map(([key]) => key).filter((key) => FORM.test(key));
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = keys.flatMap((key) => forms.map((form) => key.replace(FORM, `_${form}`)));
    expect(new Set(keys)).toEqual(new Set(needed));
  });
});

test('Russian has no Latin word outside the credits', () => {
  const latin = entriesOf(ru).filter(
    ([key, text]) => !key.startsWith('about.') && /[a-z]/i.test(text.replace(/{{\w+}}|Selge/g, '')),
  );
  expect(latin).toEqual([]);
});
