import { TYPOGRAPHY } from '@/theme/typography';

export const PAGE_MARGIN = 40;
/** Includes the space beneath the header. */
export const HEADER_HEIGHT = 68;
export const GAP = 10;
export const BORDER_WIDTH = 2;

/** Sizes that depend on the number of students are set on the elements. */
export const BOARD_STYLES = `
  .page { padding: ${PAGE_MARGIN}px; }
  header { flex: none; display: flex; align-items: center; gap: 12px; height: ${HEADER_HEIGHT}px; padding-bottom: 16px; }
  header p { margin-left: auto; text-align: right; font-size: ${TYPOGRAPHY.label.fontSize}px; }
  .logo { width: 48px; height: 48px; }
  .badge { flex: none; min-width: 1.6em; padding: 0 0.4em; border-radius: 1em; line-height: 1.5; text-align: center; color: var(--onPoints); background: var(--points); }
  .tile, .column { border: ${BORDER_WIDTH}px solid var(--border); border-radius: 14px; }

  .grid { flex: 1; display: grid; gap: ${GAP}px; place-content: center; }
  .tile { position: relative; display: flex; flex-direction: column; align-items: center; }
  .tile b { flex: 1; display: flex; align-items: center; text-align: center; }
  .tile .badge { position: absolute; transform: translateY(-100%); }

  .columns { display: grid; gap: ${GAP}px; justify-content: center; }
  .columns + .columns { margin-top: ${GAP}px; }
  .column { overflow: hidden; }
  .column h2 { display: flex; align-items: center; justify-content: space-between; padding: 0 12px; }
  .row { display: flex; align-items: center; gap: 8px; padding: 0 8px; }
  .row + .row { border-top: 1px solid var(--border); }
  .row b { flex: 1; }
  .rank { flex: none; text-align: center; color: var(--textSecondary); }
`;
