import { TYPOGRAPHY } from '@/theme/typography';

const { display, title, caption } = TYPOGRAPHY;

/** The note takes the height that the paper and the other sections leave. */
export const REPORT_STYLES = `
  .page { padding: 40px 56px 36px; }
  .page > * { flex: none; }
  header, footer { display: flex; align-items: center; justify-content: space-between; gap: 16px; }
  .brand { display: flex; align-items: center; gap: 8px; font-size: ${title.fontSize}px; color: var(--primary); }
  .logo { width: 32px; height: 32px; }

  .greeting { display: flex; align-items: center; gap: 24px; margin: 20px 0; }
  h1 { letter-spacing: -0.02em; }
  .praise { margin: 2px 0 4px; font-size: ${title.fontSize}px; }
  .praise b { color: var(--primary); }

  .metrics { display: flex; gap: 16px; }
  .metric { flex: 1; display: flex; align-items: center; gap: 12px; padding: 12px 16px; border: 1px solid var(--border); border-radius: 20px; }
  .metric-icon { flex: none; display: flex; align-items: center; justify-content: center; width: 44px; height: 44px; border-radius: 14px; font-size: 24px; }
  .metric-value { font-size: ${display.fontSize}px; line-height: 1.1; }

  .sections { display: grid; grid-template-columns: 1fr 1fr; gap: 20px 40px; margin: 24px 0 16px; }
  h2 { margin-bottom: 8px; font-size: ${title.fontSize}px; }
  .behaviours { display: grid; grid-template-columns: auto fit-content(136px) 1fr auto; grid-auto-rows: 32px; align-items: center; column-gap: 8px; }
  .behaviours .icon { font-size: 20px; }
  .behaviours .number, .entry .number { text-align: right; }
  .track, .track div { height: 10px; border-radius: 5px; background: var(--surfaceMuted); }
  .track div { min-width: 10px; }

  .chart { display: flex; height: 184px; font-size: ${caption.fontSize}px; }
  .chart-column { flex: 1; display: flex; flex-direction: column; align-items: center; justify-content: flex-end; white-space: nowrap; }
  .bar { width: 72%; max-width: 36px; margin-top: 3px; border-radius: 6px 6px 0 0; background: var(--primaryMuted); }
  .axis-label { align-self: stretch; display: flex; justify-content: center; height: 26px; padding-top: 7px; border-top: 1px solid var(--border); color: var(--textSecondary); }
  .best, .best .axis-label { color: var(--primary); }
  .best .bar { background: var(--primary); }

  .entry { display: grid; grid-template-columns: 76px 1fr auto; align-items: center; gap: 4px; height: 30px; border-top: 1px solid var(--border); }
  .entry .secondary, footer { font-size: ${caption.fontSize}px; }

  .page > .note { flex: 1; display: flex; flex-direction: column; min-height: 0; }
  .note h2 { margin: 0; }
  /* Lines that do not fit wrap into a hidden second column. */
  .note-lines { flex: 1; display: flex; flex-flow: column wrap; min-height: 0; overflow: hidden; }
  hr { width: 100%; height: 32px; border: 0; border-bottom: 1px dotted var(--outline); }
  .scenery { margin: 8px 0 12px; border-radius: 0 0 14px 14px; overflow: hidden; }
  .treeline { width: 100%; aspect-ratio: 10; }
`;
