import { buildItemFields } from '@/dev/seed/items';
import { getFilingTaxYear, listMissingDocuments } from '@/domain/appointments/missingDocuments';

function buildDocument(taxYear, payee, category = 'w2') {
  return buildItemFields({ kind: 'document', taxYear, payee, category });
}

test('names the missing employer when two W-2s become one', () => {
  const items = [
    buildDocument(2025, 'Harbor Foods'),
    buildDocument(2025, 'Lakeview Cleaning'),
    buildDocument(2026, 'Harbor Foods'),
  ];

  expect(listMissingDocuments(items, 2026)).toEqual([
    { category: 'w2', issuerName: 'Lakeview Cleaning' },
  ]);
});

test('matches another spelling of the employer', () => {
  const items = [buildDocument(2025, 'Café Sol, LLC'), buildDocument(2026, 'cafe sol')];

  expect(listMissingDocuments(items, 2026)).toEqual([]);
});

test('lists a document that was captured twice once', () => {
  const items = [buildDocument(2025, 'Café Sol'), buildDocument(2025, 'CAFE SOL INC')];

  expect(listMissingDocuments(items, 2026)).toEqual([{ category: 'w2', issuerName: 'Café Sol' }]);
});

test('does not accept another form from the same employer', () => {
  const items = [buildDocument(2025, 'Café Sol'), buildDocument(2026, 'Café Sol', 'form_1095')];

  expect(listMissingDocuments(items, 2026)).toEqual([{ category: 'w2', issuerName: 'Café Sol' }]);
});

test('accepts a document without a category from the same employer', () => {
  const items = [buildDocument(2025, 'Café Sol'), buildDocument(2026, 'Café Sol', null)];

  expect(listMissingDocuments(items, 2026)).toEqual([]);
});

test('does not attribute an unnamed document to an employer', () => {
  const items = [buildDocument(2025, 'Café Sol'), buildDocument(2026, null)];

  expect(listMissingDocuments(items, 2026)).toEqual([{ category: 'w2', issuerName: 'Café Sol' }]);
});

test.each([null, 'Café Sol'])(
  'matches an unnamed W-2 with a new W-2 whose payee is %p',
  (payee) => {
    const items = [buildDocument(2025, null), buildDocument(2026, payee)];

    expect(listMissingDocuments(items, 2026)).toEqual([]);
  },
);

test('does not match one new document with both a named and an unnamed one', () => {
  const items = [
    buildDocument(2025, null),
    buildDocument(2025, 'Café Sol'),
    buildDocument(2026, 'Café Sol'),
  ];

  expect(listMissingDocuments(items, 2026)).toEqual([{ category: 'w2', issuerName: null }]);
});

test('ignores documents from before the previous year', () => {
  expect(listMissingDocuments([buildDocument(2024, 'Café Sol')], 2026)).toEqual([]);
});

test('ignores receipts', () => {
  const receipt = buildItemFields({ kind: 'receipt', taxYear: 2025, payee: 'Café Sol' });

  expect(listMissingDocuments([receipt], 2026)).toEqual([]);
});

test("derives the tax year from the office's date, not from UTC", () => {
  const slot = { start: '2027-01-01T01:00:00Z', localStart: '2026-12-31T17:00', zoneName: 'PST' };

  expect(getFilingTaxYear(slot)).toBe(2025);
});
