/** @timeZone America/Los_Angeles */
import fc from 'fast-check';
import Papa from 'papaparse';

import type { CsvTableName } from '@/constants/csv';
import { clientArbitrary } from '@/tests/support/arbitraries';
import {
  buildAppointment,
  buildClient,
  buildDataset,
  buildDeduction,
  buildEarningEntry,
  buildRepeatRule,
  buildVenue,
  type DatasetOverrides,
} from '@/tests/support/builders';

import { formatCsv } from './export-csv';
import { parseClientCsv } from './parse-clients';

function exportRows(tableName: CsvTableName, overrides: DatasetOverrides): Record<string, string>[] {
  const text = formatCsv(buildDataset(overrides), tableName);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

it('writes a byte-order mark, a header and CRLF line ends', () => {
  const dataset = buildDataset({
    venues: [buildVenue()],
    deductions: [buildDeduction({ venueId: 'venue-1' })],
  });

  expect(formatCsv(dataset, 'deductions')).toBe(
    '\ufeffid,date,kind,amount,currency,venue_id,venue_name,note\r\n' +
      'deduction-1,2027-02-04,tip_out,70.00,USD,venue-1,Club Lumen,\r\n',
  );
});

it('writes only the header for an empty collection', () => {
  expect(formatCsv(buildDataset(), 'deductions')).toBe(
    '\ufeffid,date,kind,amount,currency,venue_id,venue_name,note\r\n',
  );
});

it('keeps a name with a comma and quotes, and a two-line note, in one cell each, also in discreet mode', () => {
  const rows = exportRows('earnings', {
    settings: { discreet: true },
    clients: [buildClient({ name: '森, "Ken"' })],
    earnings: [buildEarningEntry({ clientId: 'client-1', note: 'One\nTwo' })],
  });

  expect(rows).toMatchObject([
    { client_id: 'client-1', client_name: '森, "Ken"', note: 'One\nTwo', amount: '250.00' },
  ]);
});

it.each(['=1+1', '+81 90', '-2', '@SUM(A1)', '=1+1\nsecond line', '＝1+1', '09055500101', '819055500101'])(
  'keeps the note %j as text in a spreadsheet',
  (note) => {
    expect(exportRows('earnings', { earnings: [buildEarningEntry({ note })] })[0].note).toBe(`'${note}`);
  },
);

it('writes entries in date order, under their local date and not their UTC one', () => {
  const earnings = [
    buildEarningEntry({ id: 'entry-1', date: '2027-02-01', createdAt: '2027-01-31T23:30:00.000Z' }),
    buildEarningEntry({ id: 'entry-2', date: '2027-01-31', createdAt: '2027-02-01T04:00:00.000Z' }),
  ];

  expect(exportRows('earnings', { earnings }).map(({ date }) => date)).toEqual(['2027-01-31', '2027-02-01']);
});

it('writes a series as one row with its rule in readable columns', () => {
  const rule = buildRepeatRule({
    weekdays: [5, 1],
    untilDate: '2027-03-31',
    exceptions: ['2027-02-12', '2027-02-08'],
  });

  expect(
    exportRows('appointments', {
      repeatRules: [rule],
      appointments: [buildAppointment({ repeatRuleId: 'rule-1' })],
    }),
  ).toMatchObject([
    {
      start_date: '2027-02-05',
      start_time: '20:00',
      end_date: '2027-02-06',
      end_time: '02:00',
      repeat_weekdays: 'Mon; Fri',
      repeat_interval_weeks: '1',
      repeat_from: '2027-02-01',
      repeat_until: '2027-03-31',
      repeat_except: '2027-02-08; 2027-02-12',
    },
  ]);
});

it("writes a venue's pay settings", () => {
  const venue = buildVenue({
    hourlyRates: [
      { effectiveDate: '2027-02-01', amount: '32.50' },
      { effectiveDate: '2026-01-01', amount: '30.00' },
    ],
    payPeriod: { kind: 'weekly', startWeekday: 1 },
    salesAreOwnIncome: true,
  });

  expect(exportRows('venues', { venues: [venue] })).toMatchObject([
    {
      hourly_rates: '2026-01-01: 30.00; 2027-02-01: 32.50',
      pay_period: 'weekly',
      pay_period_start_weekday: 'Mon',
      pay_period_closing_day: '',
      sales_are_own_income: 'true',
    },
  ]);
});

it('round-trips the seven fields of an arbitrary client through import', () => {
  fc.assert(
    fc.property(clientArbitrary, fc.constantFrom('DMY', 'MDY', 'YMD'), (client, dateOrder) => {
      const text = formatCsv(buildDataset({ clients: [client] }), 'clients');

      expect(parseClientCsv(text, { dateOrder })).toEqual({
        clients: [{ ...client, id: undefined, createdAt: undefined }],
        errors: [],
        ignoredColumns: ['id', 'last_contact_at', 'created_at'],
        hasAmbiguousDates: false,
        hasContraryDates: false,
      });
    }),
    { seed: 27, numRuns: 500 },
  );
});
