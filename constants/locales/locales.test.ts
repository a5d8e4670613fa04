import en from './en.json';
import ja from './ja.json';

interface Messages {
  [key: string]: string | Messages;
}

/** Maps each dotted key to its text. Of a plural's forms only `_other` is kept, which both languages have. */
function flattenMessages(messages: Messages, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] => {
    if (typeof value !== 'string') return flattenMessages(value, `${prefix}${key}.`);
    return key.endsWith('_one') ? [] : [[prefix + key, value]];
  });
}

function listPlaceholders(messages: Messages): string[] {
  return flattenMessages(messages)
    .flatMap(([key, text]) =>
      [...new Set(text.match(/{{\w+}}/g))].map((placeholder) => `${key} ${placeholder}`),
    )
    .sort();
}

it('has the same keys in English and Japanese', () => {
  const listKeys = (messages: Messages): string[] =>
    flattenMessages(messages)
      .map(([key]) => key)
      .sort();
  expect(listKeys(ja)).toEqual(listKeys(en));
});

it('has the same placeholders in English and Japanese', () => {
  expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
});
