const LONG_NICKNAMES = [
  'Alexandria-Josephine',
  'Oluwatobilobamichael',
  'Mohammed Abdulrahman',
  'W'.repeat(20),
  '<Sam>',
  'Zoë',
  'Μαρία Ελένη',
  'Kai',
];

/** Nicknames that are hard to fit, with some short ones between them. */
export function buildLongNicknames(count: number) {
  return Array.from({ length: count }, (_, index) => LONG_NICKNAMES[index % LONG_NICKNAMES.length]);
}

export const LONG_CLASS_NAME = 'Woodpeckers and Warblers Wednesday Group';
