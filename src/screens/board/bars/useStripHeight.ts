import { useDesignTokens } from '@/context/AppearanceContext';

const BASE_HEIGHT = 48;

/** The height of the header and of the status strip. It depends on no content, so tiles stay where they are. */
export function useStripHeight(): number {
  return Math.ceil(BASE_HEIGHT * Math.max(1, useDesignTokens().textScale));
}
