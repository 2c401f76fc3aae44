import { MAX_TOOL_ITEM_LENGTH, MAX_TOOL_LIST_ITEMS } from '@/constants/limits';

import { cleanText } from '../text';
import type { Classroom, ToolListKind } from '../types';
import { getTextError } from '../validation';

const STARTER_ITEMS: Record<ToolListKind, string[]> = {
  reward: ['Extra playtime', 'Class disco', 'Story outside', 'Free drawing', 'Board games', 'Pick your seat'],
  game: ['Simon says', 'Four corners', 'Charades', 'Heads down, thumbs up', 'Twenty questions', 'Musical statues'],
  directions: [
    'Put your reading book away',
    'Collect a whiteboard and pen',
    'Sit with your talk partner',
    'Show me you’re ready',
  ],
};

/** A bullet or a number that a word processor puts before a line: "• ", "- ", "1. " or "2) ". */
const LIST_MARKER = /^(?:[•◦▪·]\s*|(?:[-–*]|\d{1,2}[.)])\s+)/;

export const TOOL_ITEM_RULES = { maxLength: MAX_TOOL_ITEM_LENGTH, requiredMessage: 'Type something first' };

/** Returns the starter items until the teacher has edited the list. */
export function getToolItems(classroom: Classroom, kind: ToolListKind): string[] {
  return classroom.toolLists.find((list) => list.kind === kind)?.items ?? STARTER_ITEMS[kind];
}

/** Returns one cleaned item for each non-blank line of typed or pasted `text`. */
export function parseToolItems(text: string): string[] {
  return text
    .split(/[\r\n\u2028]+/)
    .map((line) => cleanText(line).replace(LIST_MARKER, ''))
    .filter(Boolean);
}

/** Returns the reason why `newItems` cannot join a list of `existingCount`, in the teacher's words, or undefined. */
export function getNewItemsError(newItems: readonly string[], existingCount: number): string | undefined {
  const freeCount = MAX_TOOL_LIST_ITEMS - existingCount;
  if (newItems.length === 0) return TOOL_ITEM_RULES.requiredMessage;
  if (newItems.length > freeCount) return `A list holds ${MAX_TOOL_LIST_ITEMS}, so there is room for ${freeCount} more`;

  const errors = newItems.map((item) => getTextError(item, TOOL_ITEM_RULES));
  const errorIndex = errors.findIndex(Boolean);
  return errorIndex > -1 && newItems.length > 1 ? `Line ${errorIndex + 1}: ${errors[errorIndex]}` : errors[0];
}
