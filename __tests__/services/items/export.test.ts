import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { buildCapturedItem } from '@/dev/seed/items';
import { summarizeYear } from '@/domain/items/yearSummary';
import { createI18n } from '@/locales/i18n';
import { createExportFiles } from '@/services/items/export/exportFiles';
import { exportItemPdf } from '@/services/items/export/itemPdf';
import { exportYearArchive } from '@/services/items/export/yearArchive';
import { createDateFormatter } from '@/utils/formatDate';
import { createItemFormatter } from '@/utils/formatItem';

const MARKUP = '<img src=x onerror=alert(1)>';
const ESCAPED_MARKUP = '&lt;img src=x onerror=alert(1)&gt;';

/** The fake printer returns its HTML. */
function createExportContext() {
  const cacheFiles = createFakeFileStore('cache');
  return {
    readOutput: () => [...cacheFiles.bytesByPath.values()][0],
    exportFiles: createExportFiles({ cacheFiles, generateUuid: randomUUID }, 'user'),
    formatter: createItemFormatter(createI18n('en').t, createDateFormatter('en')),
    printer: { renderPdf: async (html) => Buffer.from(html) },
    readPageBytes: async () => createTestJpeg(),
    retainPages: () => () => undefined,
  };
}

async function exportYear(fieldsList, context = createExportContext(), options = {}) {
  const items = fieldsList.map((fields) => buildCapturedItem({ date: '2026-03-01', ...fields }));
  const defaultOptions = { signal: new AbortController().signal, onProgress: jest.fn() };
  await exportYearArchive(context, summarizeYear(items, 2026), { ...defaultOptions, ...options });
  return unzipSync(context.readOutput());
}

async function exportCsvRows(fieldsList) {
  const files = await exportYear(fieldsList);
  return parse(Buffer.from(files['Items-2026.csv']).toString(), { header: true }).data;
}

test('the archive holds the summary, the CSV and every page under a distinct readable name', async () => {
  const pages = ['a', 'b'].map((id) => ({ location: 'server', id }));

  const files = await exportYear([
    { date: '2026-01-05', kind: 'donation', charityName: 'Cáritas', category: 'money', pages },
    {
      date: '2026-02-01',
      kind: 'document',
      payee: 'Harbor Foods',
      category: 'w2',
      pageMimeType: 'application/pdf',
    },
    {},
    {},
  ]);

  expect(Object.keys(files)).toEqual([
    'Donations/001_2026-01-05_Caritas_Money_p1.jpg',
    'Donations/001_2026-01-05_Caritas_Money_p2.jpg',
    'Documents/002_2026-02-01_Harbor-Foods_W-2.pdf',
    'Receipts/003_2026-03-01_Receipt.jpg',
    'Receipts/004_2026-03-01_Receipt.jpg',
    'Items-2026.csv',
    'Summary-2026.pdf',
  ]);
  expect(files['Receipts/004_2026-03-01_Receipt.jpg']).toEqual(createTestJpeg());
});

test.each(['../x', '..\\x', '/x', 'x\u0000'])(
  'the charity name %j stays inside its directory',
  async (charityName) => {
    const files = await exportYear([{ kind: 'donation', category: 'money', charityName }]);

    expect(Object.keys(files)[0]).toBe('Donations/001_2026-03-01_x_Money.jpg');
  },
);

test.each(['=SUM(A1)', '+1', '-1', '@SUM(A1)', '=1+1\n2'])(
  'the payee %j stays text in the CSV',
  async (payee) => {
    expect(await exportCsvRows([{ payee }])).toMatchObject([{ Name: `'${payee}` }]);
  },
);

test('the CSV keeps accents, quotes, commas and line breaks', async () => {
  const note = 'Said "thanks",\nthen left';

  expect(await exportCsvRows([{ payee: 'Cáritas', note, amountCents: 1234_50 }])).toMatchObject([
    { Name: 'Cáritas', Note: note, Amount: '1234.50' },
  ]);
});

test('the CSV starts with a UTF-8 byte order mark', async () => {
  const files = await exportYear([{}]);

  expect([...files['Items-2026.csv'].subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('the summary escapes markup', async () => {
  const files = await exportYear([{ kind: 'donation', charityName: MARKUP, note: MARKUP }]);

  const html = Buffer.from(files['Summary-2026.pdf']).toString();
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain(MARKUP);
});

test.each(['1 gift needs the charity', 'attach Form 8283'])(
  'the summary of $600 in goods says "%s"',
  async (expectedText) => {
    const files = await exportYear([
      { kind: 'donation', category: 'goods', charityName: 'Thrift', amountCents: 600_00 },
    ]);

    expect(Buffer.from(files['Summary-2026.pdf']).toString()).toContain(expectedText);
  },
);

test('the item PDF escapes markup', async () => {
  const context = createExportContext();

  await exportItemPdf(context, buildCapturedItem({ payee: MARKUP, note: MARKUP }));

  expect(String(context.readOutput())).toContain(ESCAPED_MARKUP);
  expect(String(context.readOutput())).not.toContain(MARKUP);
});

test('writes each page to the file before it reads the next', async () => {
  const context = createExportContext();
  const writtenPageCounts = [];
  context.readPageBytes = async () => {
    writtenPageCounts.push(Math.floor(context.readOutput().length / 10_000));
    return new Uint8Array(10_000);
  };

  await exportYear([{}, {}, {}], context);

  expect(writtenPageCounts).toEqual([0, 1, 2]);
});

test('reports progress after each page', async () => {
  const onProgress = jest.fn();

  await exportYear([{}, {}], createExportContext(), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2].map((exportedPageCount) => ({ exportedPageCount, pageCount: 2 })),
  );
});

test('an aborted export leaves no file', async () => {
  const context = createExportContext();

  await expect(exportYear([{}], context, { signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );

  expect(context.readOutput()).toBeUndefined();
});
