import { type ClientCsv, parseClientCsv } from './parse-clients';

const KENTA = {
  name: 'Kenta Mori',
  birthday: { year: 1985, month: 3, day: 24 },
  drinks: ['Highball', 'Sake'],
  topics: [],
};

function parseLines(...lines: string[]): ClientCsv {
  return parseClientCsv(lines.join('\n'), { dateOrder: 'DMY' });
}

it.each([
  ['commas', 'name,birthday,drinks\nKenta Mori,1985-03-24,"Highball, Sake"'],
  ['semicolons', 'name;birthday;drinks\nKenta Mori;24.03.1985;Highball, Sake'],
  ['tabs', 'name\tbirthday\tdrinks\nKenta Mori\t1985-03-24\tHighball; Sake'],
  [
    'reordered headers in any case',
    'FAVOURITE DRINKS,Date_of_Birth,Name:\nHighball;Sake,1985-03-24,Kenta Mori',
  ],
  ['Japanese headers', '氏名,生年月日（西暦）,好きなお酒\nKenta Mori,1985年3月24日,Highball、Sake'],
  ['separate name columns', 'First name,Last name,Birthday,Drinks\nKenta,Mori,1985-03-24,Highball;Sake'],
  ['a title that is itself a header', 'Client\n\nname,birthday,drinks\nKenta Mori,1985-03-24,Highball;Sake'],
  ["Excel's separator line", 'sep=;\nname;birthday;drinks\nKenta Mori;1985-03-24;Highball,Sake'],
  [
    'empty rows and columns',
    ',,,\n,name,birthday,drinks,\n,,,\n\n,Kenta Mori,1985-03-24,Highball;Sake,\n , \n',
  ],
  [
    'a byte-order mark and mixed line endings',
    '\ufeffname,birthday,drinks\r\n\rKenta Mori,1985-03-24,Highball;Sake\n',
  ],
  ['padded cells', ' name , birthday , drinks\n　Kenta Mori , 1985-03-24 , Highball ; Sake ;'],
  ['a Markdown code fence', '```csv\nname,birthday,drinks\nKenta Mori,1985-03-24,Highball;Sake\n```\n'],
  ['a repeated header', 'name,birthday,drinks\nKenta Mori,1985-03-24,Highball;Sake\nname,birthday,drinks'],
])('reads a file with %s', (_description, text) => {
  expect(parseLines(text)).toEqual({
    clients: [KENTA],
    errors: [],
    ignoredColumns: [],
    hasAmbiguousDates: false,
    hasContraryDates: false,
  });
});

it('reads a file with only names', () => {
  expect(parseLines('Name', 'Mia', 'Noah').clients.map(({ name }) => name)).toEqual(['Mia', 'Noah']);
});

it('takes a reading in brackets for the phonetic name', () => {
  expect(parseLines('氏名（ふりがな）,氏名', 'もり,森').clients).toMatchObject([
    { name: '森', phoneticName: 'もり' },
  ]);
});

it('keeps both lines of a quoted cell', () => {
  expect(parseLines('name,notes', 'Mia,"Line one\r\nLine two"').clients).toMatchObject([
    { name: 'Mia', notes: 'Line one\nLine two' },
  ]);
});

it('keeps an apostrophe that escapes nothing', () => {
  expect(parseLines('name', "'t Hart").clients).toMatchObject([{ name: "'t Hart" }]);
});

it('takes a placeholder for no birthday', () => {
  expect(parseLines('name,birthday', 'Mia,N/A').clients).toEqual([{ name: 'Mia', drinks: [], topics: [] }]);
});

it('reports the columns that it ignores and that a date was ambiguous', () => {
  expect(parseLines('name,Email,birthday', 'Mia,mia@example.com,3/4')).toMatchObject({
    clients: [{ birthday: { month: 4, day: 3 } }],
    ignoredColumns: ['Email'],
    hasAmbiguousDates: true,
  });
});

it('reports a date that contradicts the order which decided another', () => {
  expect(parseLines('name,birthday', 'Mia,11/02/1979', 'Noah,03/24/1985')).toMatchObject({
    hasAmbiguousDates: true,
    hasContraryDates: true,
  });
});

it('reports each invalid row by its spreadsheet row number and keeps the others', () => {
  const { clients, errors } = parseLines(
    'My clients',
    'name,birthday,phone,notes',
    'Mia,,,"two\nlines"',
    '',
    ',1990-01-01',
    'Noah,30 Feb',
    'Liam,,8.19012E+11',
    `Emma,,,${'x'.repeat(2001)}`,
    'Ava,,,likes jazz, golf',
  );

  expect(clients).toMatchObject([{ name: 'Mia' }]);
  expect(errors).toEqual([
    { rowNumber: 5, name: '', code: 'missingName' },
    { rowNumber: 6, name: 'Noah', code: 'invalidBirthday', value: '30 Feb' },
    { rowNumber: 7, name: 'Liam', code: 'corruptPhoneNumber', value: '8.19012E+11' },
    { rowNumber: 8, name: 'Emma', code: 'tooLong', field: 'notes', issue: 'validation.tooLong:2000' },
    { rowNumber: 9, name: 'Ava', code: 'extraCells' },
  ]);
});

it.each(['', 'Mia,1990-01-01', 'email,phone\nmia@example.com,555'])(
  'refuses %j, which has no name column',
  (text) => {
    expect(parseLines(text)).toMatchObject({ clients: [], errors: [{ code: 'noNameColumn' }] });
  },
);

it('refuses a file whose unclosed quote would swallow later rows', () => {
  expect(parseLines('name,notes', 'Mia,fine', 'Noah,"unclosed', 'Liam,lost')).toMatchObject({
    clients: [],
    errors: [{ code: 'unclosedQuote', rowNumber: 3 }],
  });
});

it('accepts 10,000 rows, not counting empty ones', () => {
  expect(parseLines('name', 'Mia\n\n'.repeat(10_000)).clients).toHaveLength(10_000);
});

it('refuses 10,001 rows', () => {
  expect(parseLines('name', 'Mia\n'.repeat(10_001))).toMatchObject({
    clients: [],
    errors: [{ code: 'tooManyRows' }],
  });
});

it('ignores a million empty rows below the content', () => {
  expect(parseLines('name,notes', 'Mia,', ',\n'.repeat(1_000_000))).toMatchObject({
    clients: [{ name: 'Mia' }],
    errors: [],
  });
});

it('refuses, and never drops, a row below row 50,000', () => {
  expect(parseLines('name', 'Mia', '\n'.repeat(50_000), 'Noah').errors).toEqual([{ code: 'tooManyRows' }]);
});

it.each([101, 1_000_000])('reports a list of %d items as too long', (itemCount) => {
  expect(parseLines('name,drinks', `Mia,${'a;'.repeat(itemCount)}`).errors).toEqual([
    { rowNumber: 2, name: 'Mia', code: 'tooLong', field: 'drinks', issue: 'validation.tooMany:100' },
  ]);
});

it.each([
  ['Customer', 'Name'],
  ['顧客', 'お名前'],
])('does not import the header of a single column below the title %s', (title, header) => {
  expect(parseLines(title, header, 'Aiko').clients.map(({ name }) => name)).toEqual(['Aiko']);
});

it.each(['Guest', 'Guest (no name)', 'お客様(名古屋)'])(
  'imports a client called %s from a single column',
  (name) => {
    expect(parseLines('Name', name, 'Aiko').clients.map((client) => client.name)).toEqual([name, 'Aiko']);
  },
);
