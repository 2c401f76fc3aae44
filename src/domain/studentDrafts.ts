import { compact, median, uniq } from 'es-toolkit';

import { pickAvatarId } from './avatars';
import { NICKNAME_RULES } from './classroomSchemas';
import { getNameKey } from './names';
import { isCommonFirstName, isParticle } from './rosterParsing/nameText';
import type { PersonName } from './rosterParsing/personName';
import type { Student } from './types';
import { getTextError } from './validation';

/** The teacher's changes to a preview, by `StudentDraft.key`: a new nickname, or null for a removed student. */
export type DraftEdits = Partial<Record<string, string | null>>;

export type DraftIssue =
  /** Blocks saving. */
  | { type: 'invalid'; message: string }
  | { type: 'duplicate'; isInClassroom: boolean }
  | { type: 'doubleName'; fullNickname: string }
  | { type: 'unsplitName' }
  | { type: 'severalStudents' }
  | { type: 'initialOnly' }
  | { type: 'misencoded' };

/** A student in the preview of a pasted list. */
export interface StudentDraft {
  /** Stays the same while other lines of the list are edited. */
  key: string;
  nickname: string;
  omittedText: string;
  /** Longer nicknames that the list offers, such as "Sam W" and "Mary Jane". */
  suggestions: string[];
  issue?: DraftIssue;
}

/** Chinese and Korean full names are written without a space. */
const UNSPLIT_NAME = /^[\p{sc=Han}\p{sc=Hangul}]{3,}$/u;
/** Captures the "Ana" of "AnaRuiz". */
const JOINED_NAME = /^(\p{Lu}\p{Ll}+)\p{Lu}\p{Ll}/u;
const INITIAL = /^\p{Lu}\.?$/u;
/** What remains of an accented letter in a file that was opened with the wrong encoding. */
const MISENCODED_LETTER = /\uFFFD|[ÃÅÄ][\u00A1-\u00BF]/;

function getSuggestions({ nickname, omittedText }: PersonName, issue: DraftIssue | undefined): string[] {
  const initial = /\p{Lu}/u.exec(omittedText)?.[0] ?? /\p{Ll}/u.exec(omittedText)?.[0].toUpperCase();
  return uniq(compact([initial && `${nickname} ${initial}`, issue?.type === 'doubleName' && issue.fullNickname]));
}

function countOmittedNames({ omittedText }: PersonName): number {
  return omittedText.split(' ').filter((word) => word !== '' && !isParticle(word)).length;
}

/** `medianOmittedCount` is the list's median of `countOmittedNames`: below 1 for a list of first names. */
function getParsingIssue(name: PersonName, medianOmittedCount: number): DraftIssue | undefined {
  const { nickname, nextWord } = name;
  const isFirstNameList = medianOmittedCount < 1;
  if (countOmittedNames(name) >= medianOmittedCount + 2) return { type: 'severalStudents' };
  if (MISENCODED_LETTER.test(nickname)) return { type: 'misencoded' };
  if (INITIAL.test(nickname)) return { type: 'initialOnly' };
  if (nextWord && (isFirstNameList || isCommonFirstName(nextWord))) {
    return { type: 'doubleName', fullNickname: `${nickname} ${nextWord}` };
  }
  const isUnsplit = UNSPLIT_NAME.test(nickname) || isCommonFirstName(JOINED_NAME.exec(nickname)?.[1]);
  return isUnsplit ? { type: 'unsplitName' } : undefined;
}

/** Applies `edits` to the parsed `names`, and marks those that need a look before they join `students`. */
export function buildStudentDrafts(names: PersonName[], edits: DraftEdits, students: Student[]): StudentDraft[] {
  const medianOmittedCount = median(names.map(countOmittedNames));
  const classroomNameKeys = new Set(students.map((student) => getNameKey(student.nickname)));
  const seenNameKeys = new Set(classroomNameKeys);
  const occurrenceCounts = new Map<string, number>();

  return names.flatMap((name) => {
    const sourceText = `${name.nickname}|${name.omittedText}`;
    const occurrenceCount = (occurrenceCounts.get(sourceText) ?? 0) + 1;
    occurrenceCounts.set(sourceText, occurrenceCount);
    const key = `${sourceText}|${occurrenceCount}`;
    const edit = edits[key];
    if (edit === null) return [];

    const nickname = edit ?? name.nickname;
    const nameKey = getNameKey(nickname);
    const message = getTextError(nickname, NICKNAME_RULES);
    const parsingIssue = getParsingIssue(name, medianOmittedCount);
    let issue = edit === undefined ? parsingIssue : undefined;
    if (seenNameKeys.has(nameKey)) issue = { type: 'duplicate', isInClassroom: classroomNameKeys.has(nameKey) };
    if (message) issue = { type: 'invalid', message };
    seenNameKeys.add(nameKey);

    const omittedText = nickname === name.nickname ? name.omittedText : '';
    return [{ key, nickname, omittedText, suggestions: getSuggestions(name, parsingIssue), issue }];
  });
}

/** Gives each of `drafts` an avatar that `students` and the earlier drafts do not have. */
export function assignAvatars(drafts: StudentDraft[], students: Student[]): (StudentDraft & { avatarId: string })[] {
  const takenAvatarIds = students.map((student) => student.avatarId);
  return drafts.map((draft) => {
    const avatarId = pickAvatarId(takenAvatarIds);
    takenAvatarIds.push(avatarId);
    return { ...draft, avatarId };
  });
}
