/** Props that make Space press a control. A phone's own focus engine does that already. */
export const SPACE_KEY_PROPS = {};
