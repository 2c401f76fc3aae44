import { findNameColumns, inferColumn, type ColumnChoice } from './rosterParsing/columns';
import { classifyHeader } from './rosterParsing/headers';
import { hasHonorific } from './rosterParsing/nameText';
import { inferSurnameFirst, readFirstName, readFullName, type PersonName } from './rosterParsing/personName';
import { createRowReader } from './rosterParsing/rowCells';
import { readTable, type Table } from './rosterParsing/table';

/** The teacher's answers about an ambiguous list. Whatever is left out is inferred. */
export interface RosterOptions {
  column?: ColumnChoice;
  isSurnameFirst?: boolean;
}

export interface Roster {
  nicknames: string[];
  /** The same students as `nicknames`, with the words that were left out of each. */
  names: PersonName[];
  /** The lines that gave no student: titles, totals, staff and rows without a name. */
  skippedLines: string[];
  /** The columns that may hold first names. Empty for a plain list such as "Ana, Ben, Cleo". */
  columns: { index: number; label: string }[];
  column?: ColumnChoice;
  /** Whether another of `columns` is about as likely as `column`. */
  isColumnAmbiguous: boolean;
  isSurnameFirst: boolean;
  /** Whether `isSurnameFirst` changes any nickname. */
  dependsOnNameOrder: boolean;
  /** Why text that is not blank gave no students, in the teacher's words. */
  error?: string;
}

const NO_NAMES_ERROR = 'No first names found. Paste a list with a name column, or type one name on each line.';

/** A lone header above a single column, such as "Surname" or "Username", says what the column holds. */
function promoteSingleHeader(table: Table): Table {
  const [firstRow = [], ...rows] = table.rows;
  const kind = classifyHeader(firstRow[0] ?? '');
  const isSingleColumn = table.header.length === 0 && table.rows.every((row) => row.length === 1);
  const isTitle = kind === undefined || /^(class|school|teacher|course)\b/i.test(firstRow[0] ?? '');
  return isSingleColumn && !isTitle && kind !== 'fullName' ? { ...table, header: firstRow, rows } : table;
}

function formatRow(row: string[]): string {
  return row.filter(Boolean).join(', ');
}

/**
 * Finds the students' first names in a typed or pasted class list: lines, a sentence, spreadsheet
 * cells or a CSV export. `nicknames` holds no surname, email address or id that the list marks as one.
 */
export function parseRoster(text: string, options: RosterOptions = {}): Roster {
  const table = promoteSingleHeader(readTable(text));
  const columns = findNameColumns(table);
  const inference = inferColumn(columns, table);
  const isPlainList = inference.column === 'all' && !inference.isAmbiguous;
  const isChoiceValid =
    !isPlainList &&
    (options.column === 'all' ? columns.length > 1 : columns.some(({ index }) => index === options.column));
  const column = isChoiceValid ? options.column : inference.column;

  const readRow = column === undefined ? () => [] : createRowReader(table, columns, column);
  const rows = table.rows.map((row) => ({ row, cells: readRow(row) }));
  // "Mrs Lane" among plain names is the teacher; where everyone has a title, the students do.
  const allCells = rows.flatMap(({ cells }) => cells);
  const hasTitledStudents = allCells.length > 1 && allCells.every((cell) => hasHonorific(cell.text));
  const studentCells = new Set(allCells.filter((cell) => hasTitledStudents || !hasHonorific(cell.text)));
  const skippedRows = rows.filter(({ cells }) => !cells.some((cell) => studentCells.has(cell))).map(({ row }) => row);

  const readNames = (isSurnameFirst: boolean): PersonName[] =>
    [...studentCells].map(({ text: name, surname }) =>
      surname ? readFirstName(name, surname) : readFullName(name, isSurnameFirst),
    );
  const isSurnameFirst =
    options.isSurnameFirst ??
    (columns.some(({ index, kind }) => index === column && kind === 'surnameFirstName') ||
      inferSurnameFirst([...studentCells].map((cell) => cell.text)));
  const names = readNames(isSurnameFirst);

  return {
    nicknames: names.map(({ nickname }) => nickname),
    names,
    skippedLines: [...table.titleRows, ...skippedRows].map(formatRow),
    columns: isPlainList ? [] : columns.map(({ index, label }) => ({ index, label })),
    column,
    isColumnAmbiguous: inference.isAmbiguous && !isChoiceValid,
    isSurnameFirst,
    dependsOnNameOrder: readNames(!isSurnameFirst).some(({ nickname }, index) => nickname !== names[index]?.nickname),
    error: names.length === 0 && text.trim() !== '' ? NO_NAMES_ERROR : undefined,
  };
}
