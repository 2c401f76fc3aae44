import { isEmptyObject } from 'es-toolkit';

/**
 * Returns the fields of `edited` that differ from `original`, or undefined when none does. An update
 * that carries only these does not overwrite another device's edit of a different field.
 */
export function getChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> | undefined {
  const changes: Partial<Fields> = {};
  for (const key in edited) {
    if (edited[key] !== original[key]) changes[key] = edited[key];
  }
  return isEmptyObject(changes) ? undefined : changes;
}
