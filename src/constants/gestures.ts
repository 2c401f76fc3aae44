/** The second tap of a double tap follows the first within this time. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
