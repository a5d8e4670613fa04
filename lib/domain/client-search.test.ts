import { buildClient, buildMemo } from '@/tests/support/builders';

import { findNoteMatch, listSearchIndexSteps, searchClients } from './client-search';
import { createCollection, replaceRecord } from './collection';
import { listSearchTerms } from './search-text';

const KENTA = buildClient({
  phoneticName: 'モリ ケンタ',
  drinks: ['Hibiki highball', 'Oolong'],
  topics: ['Osaka marathon'],
});
const LENA = buildClient({ id: 'lena', name: 'Léna Ortiz', topics: ['Met through Kenta'] });
const MEMOS = createCollection([
  buildMemo({ text: 'Promoted to branch manager.\nWants to bring his team in March.' }),
]);

function searchNames(query: string, memos = MEMOS): string[] {
  return searchClients([LENA, KENTA], memos, listSearchTerms(query)).map(({ name }) => name);
}

describe('searchClients', () => {
  it.each([
    ['a name', 'MORI'],
    ['a phonetic name', 'もりけん'],
    ['a drink', 'hibiki'],
    ['a topic', 'marathon'],
    ['a memo', 'branch'],
    ['terms in different fields', 'oolong mori march'],
  ])('matches %s', (_description, query) => {
    expect(searchNames(query)).toEqual(['Kenta Mori']);
  });

  it('keeps every client for a blank query', () => {
    expect(searchNames('  ')).toEqual(['Léna Ortiz', 'Kenta Mori']);
  });

  it('lists name matches before note matches', () => {
    expect(searchNames('kenta')).toEqual(['Kenta Mori', 'Léna Ortiz']);
  });

  it.each(['highballoolong', '.*', '('])('finds nothing for %s', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it('finds a memo that was edited after the index was built', () => {
    listSearchIndexSteps(createCollection([KENTA]), MEMOS).forEach((runStep) => runStep());
    const memos = replaceRecord(MEMOS, 'memo-1', buildMemo({ text: 'Plays golf' }));
    expect([searchNames('golf', memos), searchNames('branch', memos)]).toEqual([['Kenta Mori'], []]);
  });
});

describe('findNoteMatch', () => {
  it.each([
    ['mori', undefined],
    ['mori oolong', { kind: 'drink', excerpt: 'Oolong' }],
    ['osaka', { kind: 'topic', excerpt: 'Osaka marathon' }],
    ['wants', { kind: 'memo', excerpt: '…Wants to bring his team in March.' }],
    ['team', { kind: 'memo', excerpt: '…his team in March.' }],
  ])('explains the query "%s"', (query, expected) => {
    expect(findNoteMatch(KENTA, MEMOS, listSearchTerms(query))).toEqual(expected);
  });

  it('starts the excerpt near a match that differs in script and width', () => {
    const memos = createCollection([buildMemo({ text: 'ｺﾞﾙﾌの帰りに来店。最近は角のﾊｲﾎﾞｰﾙが好き' })]);
    expect(findNoteMatch(KENTA, memos, ['はいぼーる'])?.excerpt).toBe('…店。最近は角のﾊｲﾎﾞｰﾙが好き');
  });
});
