import { findNameColumns, type ColumnChoice, type NameColumn } from './rosterParsing/columns';
import { classifyHeader, type ColumnKind } from './rosterParsing/headers';
import { hasHonorific, isCommonFirstName } from './rosterParsing/nameText';
import type { NameOrder, PersonName } from './rosterParsing/personName';
import {
  readName,
  resolveColumn,
  resolveNameOrder,
  resolveWordGrouping,
  type RosterQuestion,
} from './rosterParsing/questions';
import { createRowReader, type NameCell } from './rosterParsing/rowCells';
import { readTable, type Table } from './rosterParsing/table';
import type { WordGrouping } from './rosterParsing/wordGrouping';

/** The teacher's answers about an ambiguous list. Whatever is left out is inferred. */
export interface RosterOptions {
  column?: ColumnChoice;
  wordGrouping?: WordGrouping;
  nameOrder?: NameOrder;
}

export interface Roster {
  nicknames: string[];
  /** The same students as `nicknames`, with the words that were left out of each. */
  names: PersonName[];
  /** The lines that gave no student: titles, totals, staff and rows without a name. */
  skippedLines: string[];
  /** Only the questions whose answer changes `nicknames`. */
  questions: { [Key in keyof RosterOptions]: RosterQuestion<NonNullable<RosterOptions[Key]>> };
  /** No header, answer or common name shows that `nicknames` are first names, rather than surnames or usernames. */
  isUnconfirmed: boolean;
  /** Why text that is not blank gave no students, in the teacher's words. */
  error?: string;
}

const QUESTION_KEYS = ['column', 'wordGrouping', 'nameOrder'] as const;
const HEADER_NAME_ORDERS: Partial<Record<ColumnKind, NameOrder>> = {
  firstName: 'firstNameFirst',
  preferredName: 'firstNameFirst',
  surnameFirstName: 'surnameFirst',
};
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

function readStudentCells(
  table: Table,
  columns: NameColumn[],
  column: ColumnChoice | undefined,
): { cells: NameCell[]; skippedRows: string[][] } {
  const cellsByRow = column === undefined ? [] : table.rows.map(createRowReader(table, columns, column));
  // "Mrs Lane" among plain names is the teacher; where everyone has a title, the students do.
  const allCells = cellsByRow.flat();
  const hasTitledStudents = allCells.length > 1 && allCells.every(({ text }) => hasHonorific(text));
  const isStudent = ({ text }: NameCell): boolean => hasTitledStudents || !hasHonorific(text);
  return {
    cells: allCells.filter(isStudent),
    skippedRows: table.rows.filter((_row, index) => !cellsByRow[index]?.some(isStudent)),
  };
}

/**
 * Finds the students' first names in a typed or pasted class list: lines, a sentence, spreadsheet
 * cells or a CSV export. `nicknames` holds no surname, email address or id that the list marks as one.
 */
export function parseRoster(text: string, options: RosterOptions = {}): Roster {
  const table = promoteSingleHeader(readTable(text));
  const columns = findNameColumns(table);
  const { column, question: columnQuestion } = resolveColumn(table, columns, options.column);
  const { cells, skippedRows } = readStudentCells(table, columns, column);
  const kind = columns.find(({ index }) => index === column)?.kind;
  const grouping = kind ? { cells, question: undefined } : resolveWordGrouping(cells, options.wordGrouping);
  const headerOrder = kind && HEADER_NAME_ORDERS[kind];
  const { order, question: orderQuestion } = resolveNameOrder(grouping.cells, options.nameOrder ?? headerOrder);
  const names = grouping.cells.map((cell) => readName(cell, order ?? 'firstNameFirst'));
  const nicknames = names.map(({ nickname }) => nickname);
  const isConfirmed =
    Boolean(headerOrder ?? columnQuestion ?? orderQuestion) ||
    nicknames.some((nickname) => isCommonFirstName(nickname.split(' ')[0]));

  return {
    nicknames,
    names,
    skippedLines: [...table.titleRows, ...skippedRows].map(formatRow),
    questions: { column: columnQuestion, wordGrouping: grouping.question, nameOrder: orderQuestion },
    isUnconfirmed: names.length > 1 && !isConfirmed,
    error: names.length === 0 && text.trim() !== '' ? NO_NAMES_ERROR : undefined,
  };
}

/** Returns the first question that the teacher must answer. Its answer may change the later ones. */
export function findUnansweredQuestion({ questions }: Roster): keyof RosterOptions | undefined {
  return QUESTION_KEYS.find((key) => questions[key] && questions[key].answer === undefined);
}
