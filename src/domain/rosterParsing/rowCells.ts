import { median } from 'es-toolkit';

import type { ColumnChoice, NameColumn } from './columns';
import { classifyHeader, type ColumnKind } from './headers';
import { getNameWords, isCommonFirstName, isName, mentionsStaffRole, stripDecorations } from './nameText';
import type { Table } from './table';

/** The text of one student's name. */
export interface NameCell {
  text: string;
  /** Present when `text` comes from a first-name column and the row has a surname column. */
  surname?: string;
}

const FORMER_STUDENT_STATUS = /^(inactive|withdrawn|left|leaver|dropped|transferred|archived|(tobe)?deleted)$/i;
const CONJUNCTION = /(?:^| )(?:and|&) /;

const LIST_SEPARATOR = /[,;]| [/•·+] |\/(?=\p{Lu})/u;

function countNameWords(text: string): number {
  return getNameWords(stripDecorations(text)).length;
}

/** Whether each half of "Ana, Ben" or "Ana Ruiz, Ben Okafor" looks like the list's other lines. */
function isStudentPair(names: string[], lineWordCount: number | undefined): boolean {
  const [firstWord] = getNameWords(names[0] ?? '');
  const hasLineLength = names.every((name) => countNameWords(name) === lineWordCount);
  return hasLineLength && (lineWordCount === 1 || isCommonFirstName(firstWord));
}

/** Splits "Ana, Ben and Cleo". Two names around a comma are usually one student's: "Ruiz, Ana". */
function splitList(cell: string, lineWordCount: number | undefined): string[] {
  const text = stripDecorations(cell);
  const parts = text.split(LIST_SEPARATOR).flatMap((part) => part.split(CONJUNCTION));
  const names = parts.map((part) => part.trim()).filter(isName);
  const isSurnameFirst = /^[^,]*,[^,]*$/.test(text) && names.length === 2 && !isStudentPair(names, lineWordCount);
  return names.length > 1 && !isSurnameFirst && isName(cell) ? names : [cell];
}

/** Returns a function that lists the students of a row of `table`, with their names taken from `choice`. */
export function createRowReader(
  { header, rows, delimiter }: Table,
  columns: NameColumn[],
  choice: ColumnChoice,
): (row: string[]) => NameCell[] {
  const kinds = header.map(classifyHeader);
  const lineWordCount = delimiter ? undefined : median(rows.map(([cell = '']) => countNameWords(cell)));
  const getCell = (row: string[], kind: ColumnKind): string => row[kinds.indexOf(kind)] ?? '';

  const readHeadedRow = (row: string[], index: number): NameCell => {
    const text = row[index] ?? '';
    const nextCell = row[index + 1] ?? '';
    if (kinds[index] === 'firstName' || kinds[index] === 'fullName') {
      const preferredName = getCell(row, 'preferredName');
      if (isName(preferredName)) return { text: preferredName };
    }
    if (kinds[index] === 'firstName') return { text, surname: getCell(row, 'surname') || undefined };
    // An unquoted "Ruiz, Ana" makes its row one cell longer than the header.
    return { text: row.length > header.length && isName(nextCell) ? `${text}, ${nextCell}` : text };
  };

  const readCells = (row: string[]): NameCell[] => {
    if (header.length > 0) {
      return (choice === 'all' ? columns.map(({ index }) => index) : [choice]).map((index) =>
        readHeadedRow(row, index),
      );
    }
    // "Ruiz, Ana" is put back together, so that the preview can show the surname that was left out.
    const [surname = '', firstName = ''] = row;
    if (delimiter === ',' && choice === 1 && isName(surname) && isName(firstName)) {
      return [{ text: `${stripDecorations(surname)}, ${firstName}` }];
    }
    // A line without the delimiter, such as "Ben Okafor" under "Ruiz, Ana", is a whole name.
    // In a spreadsheet, a single word is the first column of a row whose other cells are empty.
    const isWholeName = row.length === 1 && (delimiter !== '\t' || countNameWords(surname) > 1);
    const cells = isWholeName || choice === 'all' ? row : [row[choice] ?? ''];
    return cells.flatMap((cell) => splitList(cell, lineWordCount)).map((text) => ({ text }));
  };

  const isExcludedByColumns = (row: string[]): boolean => {
    const role = getCell(row, 'role');
    return mentionsStaffRole(role) || /^(aide|ta)$/i.test(role) || FORMER_STUDENT_STATUS.test(getCell(row, 'status'));
  };

  return (row) => {
    if (header.length > 0 ? isExcludedByColumns(row) : choice !== 'all' && row.some(mentionsStaffRole)) return [];
    return readCells(row).filter(({ text }) => isName(text));
  };
}
