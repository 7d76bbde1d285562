import { flattenMessages } from '@test/translationMessages';

import { createI18n } from './createI18n';
import english from './locales/en.json';
import spanish from './locales/es.json';
import french from './locales/fr.json';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const MESSAGES = {
  en: flattenMessages(english),
  fr: flattenMessages(french),
  es: flattenMessages(spanish),
};

function listPlaceholders(message = ''): string[] {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

describe.each(['en', 'fr', 'es'] as const)('%s', (language) => {
  const messages = MESSAGES[language];

  test('has every English key, with each plural form of the language, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(MESSAGES.en).flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );

    expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in every message', () => {
    const mismatchedKeys = Object.keys(messages).filter((key) => {
      const englishMessage =
        MESSAGES.en[key] ?? MESSAGES.en[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
      return listPlaceholders(messages[key]).join() !== listPlaceholders(englishMessage).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no blank message', () => {
    expect(Object.keys(messages).filter((key) => messages[key]!.trim() === '')).toEqual([]);
  });
});

test('treats zero as singular in French', () => {
  expect(createI18n().t('import.preview.waypointCount', { lng: 'fr', count: 0 })).toBe(
    french.import.preview.waypointCount_one.replace('{{count}}', '0'),
  );
});

test('inserts a track name without escaping it', () => {
  expect(createI18n().t('library.trackMenu', { name: `<Col> & "l'Alpe"` })).toBe(
    `Options for <Col> & "l'Alpe"`,
  );
});
