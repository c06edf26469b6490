import { parse } from 'csv-parse/sync';

const MAX_REPORTED_ERROR_COUNT = 20;
const DELIMITER_PATTERN = /[,;\t|]/;

export interface CsvRow<Column> {
  lineNumber: number;
  /** Returns the cell with its white space collapsed, or '' if the file lacks `column`. */
  getCell(column: Column): string;
}

interface TableFormat<Column, Value> {
  requiredColumns: readonly Column[];
  optionalColumns: readonly Column[];
  /** Throws an error that names the cause if the row is invalid. */
  parseRow(row: CsvRow<Column>): Value;
}

/** Makes "Time Zone", "timeZone" and "time_zone" equal. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function normalizeCell(cell: string): string {
  return cell
    .normalize()
    .replace(/[\u200B\u200E\u200F]/g, '') // Invisible marks in pasted text.
    .replace(/\s+/g, ' ')
    .trim();
}

/** The header is the first line that names several of `columns`. Titles above it are skipped. */
function findHeader(
  lines: string[],
  columns: readonly string[],
): { lineNumber: number; delimiter: string } {
  const columnNames = columns.map(normalizeColumnName);
  const isColumnName = (cell: string): boolean => columnNames.includes(normalizeColumnName(cell));
  const lineIndex = lines.findIndex(
    (line) => line.split(DELIMITER_PATTERN).filter(isColumnName).length > 1,
  );
  const delimiter = lines[lineIndex]?.match(DELIMITER_PATTERN)?.[0];
  if (!delimiter) throw new Error(`line 1: expected a header with ${columns.join(', ')}`);
  return { lineNumber: lineIndex + 1, delimiter };
}

function indexColumns<Column extends string>(
  headerCells: string[],
  lineNumber: number,
  { requiredColumns, optionalColumns }: TableFormat<Column, unknown>,
): Map<Column, number> {
  const headerNames = headerCells.map(normalizeColumnName);
  return new Map(
    [...requiredColumns, ...optionalColumns].map((column) => {
      const columnIndex = headerNames.indexOf(normalizeColumnName(column));
      if (columnIndex === -1 && requiredColumns.includes(column)) {
        throw new Error(`line ${lineNumber}: the header lacks the column ${column}`);
      }
      if (columnIndex !== headerNames.lastIndexOf(normalizeColumnName(column))) {
        throw new Error(`line ${lineNumber}: the header repeats the column ${column}`);
      }
      return [column, columnIndex];
    }),
  );
}

function splitLines(text: string): string[] {
  const lines = text.split(/\r\n?|\n/);
  // Decoding replaces each byte that is not UTF-8 with U+FFFD.
  const invalidLineIndex = lines.findIndex((line) => line.includes('\uFFFD'));
  if (invalidLineIndex !== -1) {
    throw new Error(`line ${invalidLineIndex + 1}: the text is not UTF-8; save it as "CSV UTF-8"`);
  }
  return lines;
}

function formatRowErrors(rowErrors: string[]): string {
  const omittedCount = rowErrors.length - MAX_REPORTED_ERROR_COUNT;
  const report = rowErrors.slice(0, MAX_REPORTED_ERROR_COUNT).join('\n');
  return omittedCount > 0 ? `${report}\nand ${omittedCount} more` : report;
}

/** Parses a table as spreadsheets save it. Throws one error that lists the invalid lines. */
export function parseCsvTable<Column extends string, Value>(
  text: string,
  format: TableFormat<Column, Value>,
): Value[] {
  const lines = splitLines(text);
  const { lineNumber: headerLineNumber, delimiter } = findHeader(lines, format.requiredColumns);
  const values: Value[] = [];
  const rowErrors: string[] = [];
  let header: { cellCount: number; indexesByColumn: Map<Column, number> } | undefined;

  function readRecord(cells: string[], lineNumber: number): void {
    if (!header) {
      header = {
        cellCount: cells.length,
        indexesByColumn: indexColumns(cells, lineNumber, format),
      };
      return;
    }
    const { cellCount, indexesByColumn } = header;
    const getCell = (column: Column): string =>
      normalizeCell(cells[indexesByColumn.get(column) ?? -1] ?? '');
    try {
      if (cells.slice(cellCount).some(Boolean)) {
        throw new Error(
          `the row has ${cells.length} cells and the header ${cellCount}; quote values that contain "${delimiter}"`,
        );
      }
      values.push(format.parseRow({ lineNumber, getCell }));
    } catch (error) {
      rowErrors.push(`line ${lineNumber}: ${(error as Error).message}`);
    }
  }

  parse(lines.join('\n'), {
    bom: true,
    delimiter,
    from_line: headerLineNumber,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (cells, context) => void readRecord(cells, context.lines),
  });
  if (rowErrors.length > 0) throw new Error(formatRowErrors(rowErrors));
  if (values.length === 0) throw new Error(`line ${headerLineNumber}: no row follows the header`);
  return values;
}
