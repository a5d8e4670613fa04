import { buildClient } from '@/tests/support/builders';

import { type ClientView, listClientsInView } from './client-views';
import { createCollection } from './collection';
import type { Client } from './records';

function listNames(view: ClientView, clients: Partial<Client>[]): string[] {
  const collection = createCollection(clients.map((client) => buildClient({ id: client.name, ...client })));
  return listClientsInView(collection, view, { today: '2027-02-05', noContactDays: 30 }).map(
    ({ name }) => name,
  );
}

const CONTACTS = [
  { name: 'Marcus', lastContactAt: '2027-01-06T15:00:00.000Z' },
  { name: 'Daniel', lastContactAt: '2027-02-05T13:00:00.000Z' },
  { name: 'Shun', lastContactAt: '2026-12-26T15:00:00.000Z' },
  { name: 'Yuki', createdAt: '2027-01-07T15:00:00.000Z' },
];

it('lists the most recently contacted or created first', () => {
  expect(listNames('recent', CONTACTS)).toEqual(['Daniel', 'Yuki', 'Marcus', 'Shun']);
});

it('lists only overdue clients to contact, longest first', () => {
  expect(listNames('toContact', CONTACTS)).toEqual(['Shun', 'Marcus']);
});

it('sorts names without regard to case or accents', () => {
  const clients = [{ name: 'Zoe' }, { name: 'Émile' }, { name: 'ben' }, { name: 'Finn' }];
  expect(listNames('alphabetical', clients)).toEqual(['ben', 'Émile', 'Finn', 'Zoe']);
});

it('sorts by phonetic name in Japanese dictionary order', () => {
  const clients = [
    { name: '小林', phoneticName: 'こばやし' },
    { name: '後藤', phoneticName: 'ゴトウ' },
    { name: '青木', phoneticName: 'ｱｵｷ' },
  ];
  expect(listNames('alphabetical', clients)).toEqual(['青木', '後藤', '小林']);
});

it('lists only clients with a birthday, nearest first', () => {
  const clients = [
    { name: 'Ana', birthday: { month: 2, day: 4 } },
    { name: 'Ben' },
    { name: 'Cleo', birthday: { month: 12, day: 1 } },
    { name: 'Dan', birthday: { month: 2, day: 5 } },
  ];
  expect(listNames('birthdays', clients)).toEqual(['Dan', 'Cleo', 'Ana']);
});
