import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { flushSync } from 'react-dom';

import { useShowToast } from '@/context/ToastContext';
import { findStudentByPrefix } from '@/domain/nicknameSearch';
import { countCharacters } from '@/domain/text';
import type { Student } from '@/domain/types';

import { getTileElementId } from '../tiles/tileElementId';
import type { BoardController } from '../useBoardController';

const TYPING_TIMEOUT_MS = 3000;
const ARROW_DIRECTIONS: Partial<Record<string, { x: number; y: number }>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

function getTileElement(student: Student): HTMLElement | null {
  return document.getElementById(getTileElementId(student.id));
}

/** Moves the focus from one tile to its neighbour, or to the first tile from elsewhere. */
function moveFocus(students: Student[], { x, y }: { x: number; y: number }): void {
  const tiles = students.flatMap((student) => getTileElement(student) ?? []);
  const index = tiles.findIndex((tile) => tile === document.activeElement);
  const firstRowTop = tiles[0]?.parentElement?.offsetTop;
  const columnCount = tiles.filter((tile) => tile.parentElement?.offsetTop === firstRowTop).length;
  tiles[index === -1 ? 0 : index + x + y * columnCount]?.focus();
}

/** Typing a nickname focuses its tile, so that Enter presses it like any other button. */
export function useBoardKeys(board: BoardController, visibleStudents: Student[]): string {
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const [typedText, setTypedText] = useState('');

  function searchNickname(text: string): void {
    setTypedText(text);
    if (!text) return;
    const student = findStudentByPrefix(visibleStudents, text);
    if (student) getTileElement(student)?.focus();
    // Without a match, Enter must not press the tile that matched a shorter prefix.
    else if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  }

  function undoLastAward(): void {
    if (board.awardControls.givenAwards.length > 0) board.awardControls.undoLastAward();
    else showToast('No award to undo');
  }

  /** Returns the action of a key, or undefined to leave the key to the browser. */
  function getKeyAction({ key, ctrlKey, metaKey, shiftKey, repeat }: KeyboardEvent): (() => void) | undefined {
    const direction = ARROW_DIRECTIONS[key];
    if (ctrlKey || metaKey) {
      return key.toLowerCase() === 'z' && !shiftKey && !repeat ? undoLastAward : undefined;
    }
    if (key === '?') return () => board.openModal({ type: 'shortcuts' });
    if (key === 'Escape' && !typedText) return board.exitMode;
    if (key === 'Backspace' && typedText) return () => searchNickname([...typedText].slice(0, -1).join(''));
    if (countCharacters(key) === 1 && (key !== ' ' || typedText)) return () => searchNickname(typedText + key);
    return direction && (() => moveFocus(visibleStudents, direction));
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isModalOpen = board.modal || document.querySelector('[aria-modal="true"]');
    if (isModalOpen || event.altKey || event.key === 'Shift') return;
    const runAction = getKeyAction(event);
    // Rendered at once, so that the next key sees this one's result.
    flushSync(() => {
      setTypedText('');
      runAction?.();
    });
    if (runAction) {
      event.preventDefault();
      event.stopPropagation();
    }
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    // In the capture phase, because a focused tile would take a space in a nickname as a press.
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, [isFocused]);

  useEffect(() => {
    if (!typedText) return undefined;
    const timeout = setTimeout(() => setTypedText(''), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [typedText]);

  return typedText;
}
