import { isEqual } from 'es-toolkit';

import type { DisplayState } from '@/domain/types';

import { celebrateGains } from './celebration';
import { subscribeToDisplay, type DisplayEvent } from './connection';
import { buildEntries, getPointGains, type DisplayEntry } from './entries';
import { loadFonts } from './measureText';
import { renderEntries, renderOpacity, renderStatus } from './render';
import { applyTheme } from './theme';

/** Without a state for this long, the page says so, and does not celebrate the awards that it missed. */
const STALE_AFTER_MS = 10_000;

let entries: DisplayEntry[] = [];
let lastStateTime = 0;

function isStale(): boolean {
  return Date.now() - lastStateTime > STALE_AFTER_MS;
}

function showState({ opacity, students }: DisplayState): void {
  const previousEntries = entries;
  entries = buildEntries(students);
  renderOpacity(opacity);
  if (isEqual(previousEntries, entries)) return;
  renderEntries(entries);
  if (!isStale()) celebrateGains(getPointGains(previousEntries, entries));
}

function handleEvent(event: DisplayEvent): void {
  switch (event.type) {
    case 'state':
      showState(event.state);
      lastStateTime = Date.now();
      renderStatus(entries.length === 0 ? 'Add students in Tallywood, and they will appear here.' : '');
      break;
    case 'not_found':
      showState({ opacity: 0, students: [] });
      renderStatus('This link no longer works. Copy the new one from Live display in Tallywood.');
      break;
    case 'unreachable':
      if (isStale()) renderStatus('Reconnecting…');
      break;
  }
}

applyTheme();
window.addEventListener('resize', () => renderEntries(entries));
void loadFonts().then(() => renderEntries(entries));
// The page's path is /live/{token}.
subscribeToDisplay(location.pathname.split('/')[2] ?? '', handleEvent);
