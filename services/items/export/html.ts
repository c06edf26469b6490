import escapeHtml from 'escape-html';

// Android reads the @page margin. The printer adapter gives iOS the same one.
const STYLES = `
  @page { size: letter; margin: 36pt; }
  body { margin: 0; color: #222; font: 10.5pt/1.4 -apple-system, Roboto, Arial, sans-serif; }
  h1 { margin: 0 0 8pt; padding-bottom: 6pt; border-bottom: 2pt solid #006cd5; font-size: 19pt; }
  h2 { margin: 16pt 0 2pt; color: #006cd5; font-size: 12.5pt; page-break-after: avoid; }
  h1, p, td { overflow-wrap: anywhere; white-space: pre-wrap; }
  p { margin: 4pt 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, figure { page-break-inside: avoid; }
  th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid #ccc; vertical-align: top; }
  th, figcaption { color: #555; font-size: 9pt; }
  figure { margin: 14pt 0 0; text-align: center; }
  img { max-width: 100%; max-height: 8.8in; }
  figure:first-of-type img { max-height: 6.6in; }
`;

export interface TableColumn {
  widthPercent: number;
  title?: string;
  align?: 'left' | 'right';
}

/** All text reaches a document through this function, which escapes it. */
export function renderText(tagName: string, text: string, style?: string): string {
  return `<${tagName}${style ? ` style="${style}"` : ''}>${escapeHtml(text)}</${tagName}>`;
}

export function renderTable(columns: TableColumn[], rows: string[][]): string {
  function renderRow(cellTagName: string, texts: (string | undefined)[]): string {
    const cells = columns.map(({ widthPercent, align = 'left' }, columnIndex) =>
      renderText(
        cellTagName,
        texts[columnIndex] ?? '',
        `width:${widthPercent}%;text-align:${align}`,
      ),
    );
    return `<tr>${cells.join('')}</tr>`;
  }
  const titles = columns.map(({ title }) => title);
  const header = titles.some(Boolean) ? `<thead>${renderRow('th', titles)}</thead>` : '';
  return `<table>${header}<tbody>${rows.map((row) => renderRow('td', row)).join('')}</tbody></table>`;
}

export function renderDocument(title: string, sections: string[]): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
${renderText('title', title)}<style>${STYLES}</style></head>
<body>${renderText('h1', title)}${sections.join('')}</body></html>`;
}
