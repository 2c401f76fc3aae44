import { maxBy, meanBy, range, uniq } from 'es-toolkit';

import { classifyHeader, type ColumnKind } from './headers';
import { getNameWords, isCommonFirstName, isName, isUpperCase, stripDecorations } from './nameText';
import type { Table } from './table';

export interface NameColumn {
  index: number;
  /** The header, or else the column's first name. */
  label: string;
  kind?: ColumnKind;
  names: string[];
}

/** A column's index, or `all` for a list that runs across the columns. */
export type ColumnChoice = number | 'all';

export interface ColumnInference {
  column?: ColumnChoice;
  isAmbiguous: boolean;
}

/** In order of preference. A preferred name replaces the first name row by row. */
const NAME_KINDS: ColumnKind[] = ['firstName', 'fullName', 'surnameFirstName', 'preferredName'];
/** The lead in `scoreColumn` at which the teacher is not asked to check the column. */
const DECISIVE_SCORE_MARGIN = 0.3;

/** Returns the columns that may hold first names: by their header, or else by their values. */
export function findNameColumns({ header, rows }: Table): NameColumn[] {
  const columnCount = header.length || (maxBy(rows, (row) => row.length)?.length ?? 0);
  return range(columnCount).flatMap((index) => {
    const headerCell = header[index] ?? '';
    const kind = classifyHeader(headerCell);
    if (kind && !NAME_KINDS.includes(kind)) return [];

    const cells = rows.map((row) => row[index] ?? '').filter(Boolean);
    const names = cells.filter(isName);
    // A column of houses or teachers repeats a few values.
    const isVaried = columnCount === 1 || 2 * uniq(names).length > names.length;
    const holdsNames = kind !== undefined || columnCount === 1 || (2 * names.length >= cells.length && isVaried);
    const [firstName] = names;
    return firstName && holdsNames ? [{ index, label: headerCell || stripDecorations(firstName), kind, names }] : [];
  });
}

function getWords(name: string): string[] {
  return getNameWords(stripDecorations(name));
}

function hasOnlyFullNames({ names }: NameColumn): boolean {
  return names.every((name) => getWords(name).length > 1);
}

function getCommonNameShare({ names }: NameColumn): number {
  return meanBy(names, (name) => Number(getWords(name).some(isCommonFirstName)));
}

/** Rises with the evidence that `column` holds first names: common names, and email addresses that start with them. */
function scoreColumn(column: NameColumn, { rows, delimiter }: Table, isSecondOfPair: boolean): number {
  const emailShare = meanBy(rows, (row) => {
    const name = row[column.index]?.toLowerCase();
    const email = row.find((cell) => cell.includes('@'))?.toLowerCase();
    return Number(Boolean(name && email?.startsWith(name.charAt(0))));
  });
  const upperCaseShare = meanBy(column.names, (name) => Number(isUpperCase(name)));
  const lowerCaseShare = meanBy(column.names, (name) => Number(/^\p{Ll}+$/u.test(name)));
  const variety = uniq(column.names).length / rows.length;
  // "Ruiz, Ana" is the convention for two names around a comma.
  const conventionBonus = delimiter === ',' && isSecondOfPair ? DECISIVE_SCORE_MARGIN : 0;
  return getCommonNameShare(column) + emailShare + conventionBonus + variety - (upperCaseShare + lowerCaseShare) / 2;
}

/** Whether every cell is a student, as in "Ana, Ben, Cleo" or a seating plan. */
function isListAcrossColumns(columns: NameColumn[], { header, rows, delimiter }: Table): boolean {
  const nameRows = rows.filter((row) => row.filter(isName).length > 0);
  const hasOnlyNames = nameRows.every((row) => row.filter(Boolean).every(isName));
  const [first, second] = columns;
  if (nameRows.length === 1 && header.length === 0 && columns.length === 2 && first && second) {
    const isSurnamePair = getCommonNameShare(first) < getCommonNameShare(second) && getWords(first.label).length === 1;
    return hasOnlyNames && !isSurnamePair && isUpperCase(first.label) === isUpperCase(second.label);
  }
  const isRagged = uniq(nameRows.map((row) => row.filter(Boolean).length)).length > 1;
  if (hasOnlyNames && columns.length > 2 && (nameRows.length === 1 || (isRagged && delimiter === ','))) {
    return nameRows.length === 1 || (first !== undefined && getCommonNameShare(first) > 0);
  }
  // Rows of the same number of single words are one student each, even where the surnames are first names too.
  const isGrid = columns.every(hasOnlyFullNames) || columns.length > 3 || (isRagged && delimiter !== ',');
  return isGrid && columns.every((column) => getCommonNameShare(column) >= 1 / 4);
}

/** Chooses where the first names are, and says whether the teacher should confirm it. */
export function inferColumn(columns: NameColumn[], table: Table): ColumnInference {
  const headedColumn = NAME_KINDS.map((kind) => columns.find((column) => column.kind === kind)).find(Boolean);
  if (headedColumn) {
    const isRepeated = columns.length > 1 && columns.every(({ label }) => label === headedColumn.label);
    return { column: isRepeated ? 'all' : headedColumn.index, isAmbiguous: false };
  }
  if (columns.length < 2) return { column: columns[0]?.index, isAmbiguous: false };
  if (isListAcrossColumns(columns, table)) {
    // One line is plainly a list, except for two uncommon words, which may be a surname and a first name.
    const isWordPair = columns.length === 2 && columns.every(({ label }) => getWords(label).length === 1);
    const isUnknownPair = isWordPair && columns.some((column) => getCommonNameShare(column) === 0);
    return { column: 'all', isAmbiguous: table.rows.length > 1 || isUnknownPair };
  }

  const [best, runnerUp] = columns
    .map((column, position) => ({ column, score: scoreColumn(column, table, position === 1 && columns.length === 2) }))
    .sort((first, second) => second.score - first.score);
  const margin = (best?.score ?? 0) - (runnerUp?.score ?? 0);
  const hasCompetingColumn = columns.some(
    (column) =>
      column !== best?.column &&
      // Common first names may be more students. Beside full names, the best column may be the parents'.
      (getCommonNameShare(column) >= 1 / 3 || (best !== undefined && hasOnlyFullNames(best.column))),
  );
  return {
    column: best?.column.index,
    isAmbiguous: hasCompetingColumn || margin <= DECISIVE_SCORE_MARGIN + Number.EPSILON,
  };
}
