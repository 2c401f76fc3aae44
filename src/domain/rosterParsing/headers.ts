import { deburr, isEqual } from 'es-toolkit';

/** What a column holds, judged by its header. */
export type ColumnKind =
  'preferredName' | 'firstName' | 'fullName' | 'surnameFirstName' | 'surname' | 'role' | 'status' | 'other';

/** Words that say whose name or which version of it a column holds, without changing its kind. */
const QUALIFIERS = /\b(students?|pupils?|child|childs|children|learners?|legal|official|of|the|and|s|required)\b/g;
const FIRST_NAME = '(first|given|fore) ?(names?)?';
const SURNAME = '(last|family|sur) ?(names?)?';

/** The first match wins. */
const HEADER_PATTERNS: [ColumnKind, RegExp][] = [
  ['preferredName', /^(preferred|(preferred|chosen|usual)( first| given| fore)? ?name|nick ?names?|known as|goes by)$/],
  ['preferredName', /^(rufname|roepnaam|apodo)$/],
  ['firstName', /^(first|(first|given|christian|fore|f) ?names?)$/],
  ['firstName', /^(prenoms?|vorname|voornaam|fornamn|fornavn|imie|primer nombre|enw cyntaf|名)$/],
  ['surname', /^(preferred )?((last|family) ?(names?)?|(sur|second|l) ?names?)$/],
  ['surname', /^(nom de famille|nachname|familienname|achternaam|apellidos?|cognome|sobrenome|nazwisko|cyfenw|姓)$/],
  ['surnameFirstName', new RegExp(`^((full )?name )?${SURNAME} ${FIRST_NAME}( middle| mi?)?$`)],
  ['surnameFirstName', /^(nom (et )?prenom|(nach)?name vorname|apellidos y nombres?|cognome (e )?nome)$/],
  ['fullName', new RegExp(`^(name )?${FIRST_NAME} ${SURNAME}$`)],
  ['fullName', /^((full|display|sortable) ?)?names?$/],
  [
    'fullName',
    /^(nom|eleves?|nombres?( completo| y apellidos)?|alumn[oa]s?|estudiantes?|nome|naam|namn|navn|schuler)$/,
  ],
  ['fullName', /^(leerling|enw|姓名|名前|氏名|이름|الاسم|имя)$/],
  ['role', /^(user )?(roles?|type)$/],
  ['status', /^(enroll?ment )?status$/],
  ['other', /\b(id|upn|number|e ?mail|user ?name|login|password|dob|birth|birthday|gender|phone|address|middle)\b/],
  ['other', /^(parent|guardian|carer|contact|emergency|mother|father|teacher|tutor|school|class|course)\b\D*$/],
  ['other', /^(no|age|sex|year|grade|form|house|group|table|section|reg|homeroom|notes?)( group| level| name)?$/],
];

/** Returns what the column under `cell` holds, or undefined when `cell` is not a known header. */
export function classifyHeader(cell: string): ColumnKind | undefined {
  const words = deburr(cell.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  if (words === '' || cell.includes('@')) return undefined;

  const unqualifiedWords = words.replace(QUALIFIERS, '').replace(/ +/g, ' ').trim();
  if (unqualifiedWords === '') return /student|pupil|child|learner/.test(words) ? 'fullName' : undefined;
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(unqualifiedWords))?.[0];
}

/** Room for a title above the header. */
const HEADER_SEARCH_ROW_COUNT = 20;

function countFilledCells(row: string[]): number {
  return row.filter(Boolean).length;
}

/** Returns how many known headers `row` has, or 0 when it is not a header row among `rows`. */
function scoreHeaderRow(row: string[], rows: string[][]): number {
  // A value that a different row repeats, such as the role "Student", is data.
  const isRepeated = (cell: string, index: number): boolean =>
    rows.some((other) => other[index] === cell && !isEqual(other, row));
  const kinds = row.map((cell, index) => (isRepeated(cell, index) ? undefined : classifyHeader(cell))).filter(Boolean);
  if (kinds.length !== 1) return kinds.length;

  // One known cell is weak evidence. It must be a name's header, in the first row that fills as many cells.
  const isFirstOfItsWidth = rows.find((other) => countFilledCells(other) >= countFilledCells(row)) === row;
  return Number(/name$/i.test(kinds[0] ?? '') && countFilledCells(row) > 1 && isFirstOfItsWidth);
}

/** Returns the index of the row that names two or more columns, or -1. The last row heads nothing, unless alone. */
export function findHeaderRowIndex(rows: string[][]): number {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidateRows = rows.length === 1 ? leadingRows : leadingRows.slice(0, -1);
  const scores = candidateRows.map((row) => scoreHeaderRow(row, leadingRows));
  return scores.indexOf(Math.max(1, ...scores));
}
