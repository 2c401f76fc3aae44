import { inferColumn, type ColumnChoice, type NameColumn } from './columns';
import { stripDecorations } from './nameText';
import { inferNameOrder, readFirstName, readFullName, type NameOrder, type PersonName } from './personName';
import type { NameCell } from './rowCells';
import type { Table } from './table';
import { findUndelimitedCell, inferWordGrouping, splitCell, type WordGrouping } from './wordGrouping';

/** A decision that changes how a list is read. */
export interface RosterQuestion<Value> {
  /** Each label is the start of what that choice reads, or a column's header. */
  choices: { value: Value; label: string }[];
  /** The teacher's answer or a confident inference. While it is undefined, the list must not be saved. */
  answer?: Value;
}

const SAMPLE_NAME_COUNT = 3;
const NAME_ORDERS: NameOrder[] = ['firstNameFirst', 'surnameFirst'];
const WORD_GROUPINGS: WordGrouping[] = ['wholeCell', 'singleWords', 'wordPairs'];

function formatSample(names: string[]): string {
  return names.slice(0, SAMPLE_NAME_COUNT).join(', ') + (names.length > SAMPLE_NAME_COUNT ? '…' : '');
}

/** Returns the column to read: `chosenColumn` if the table has it, or else the inferred one. */
export function resolveColumn(
  table: Table,
  columns: NameColumn[],
  chosenColumn: ColumnChoice | undefined,
): { column?: ColumnChoice; question?: RosterQuestion<ColumnChoice> } {
  const { column, isAmbiguous } = inferColumn(columns, table);
  if (columns.length < 2 || (column === 'all' && !isAmbiguous)) return { column };

  const choices: RosterQuestion<ColumnChoice>['choices'] = [
    ...columns.map(({ index, names }) => ({
      value: index,
      label: table.header[index] || formatSample(names.map(stripDecorations)),
    })),
    { value: 'all', label: 'All of them' },
  ];
  const answer = choices.find(({ value }) => value === chosenColumn)?.value ?? (isAmbiguous ? undefined : column);
  return { column: answer ?? column, question: { choices, answer } };
}

/** Returns one cell for each student. Names with only spaces between them always need an answer. */
export function resolveWordGrouping(
  cells: NameCell[],
  answer: WordGrouping | undefined,
): { cells: NameCell[]; question?: RosterQuestion<WordGrouping> } {
  const undelimitedCell = findUndelimitedCell(cells);
  if (!undelimitedCell) return { cells };

  const grouping = answer ?? inferWordGrouping(undelimitedCell);
  const choices = WORD_GROUPINGS.map((value) => ({
    value,
    label: formatSample(splitCell(undelimitedCell, value).map(({ text }) => text)),
  }));
  return { cells: cells.flatMap((cell) => splitCell(cell, grouping)), question: { choices, answer } };
}

export function readName({ text, surname }: NameCell, order: NameOrder): PersonName {
  return surname ? readFirstName(text, surname) : readFullName(text, order);
}

/** Returns `knownOrder`, or else the inferred one. */
export function resolveNameOrder(
  cells: NameCell[],
  knownOrder: NameOrder | undefined,
): { order?: NameOrder; question?: RosterQuestion<NameOrder> } {
  const orderedCells = cells.filter(
    (cell) => readName(cell, 'firstNameFirst').nickname !== readName(cell, 'surnameFirst').nickname,
  );
  const order = knownOrder ?? inferNameOrder(cells.map(({ text }) => text));
  if (orderedCells.length === 0) return { order };

  const choices = NAME_ORDERS.map((value) => ({
    value,
    label: formatSample(orderedCells.map((cell) => readName(cell, value).nickname)),
  }));
  // One typed name, or a few double names among first names, are no reason to stop the teacher.
  const isFullNameList = orderedCells.length > 1 && 2 * orderedCells.length > cells.length;
  return { order, question: { choices, answer: order ?? (isFullNameList ? undefined : 'firstNameFirst') } };
}
