import { isUndefined, omitBy } from 'es-toolkit';

/** Returns `entities` with `update` applied to the one whose id is `id`; the rest keep identity. */
export function updateEntity<Entity extends { id: string }>(
  entities: Entity[],
  id: string,
  update: (entity: Entity) => Entity,
): Entity[] {
  return entities.map((entity) => (entity.id === id ? update(entity) : entity));
}

/** Returns `entity` with the fields of `changes` that are not `undefined`. */
export function mergeChanges<Entity extends object>(entity: Entity, changes: Partial<Entity>): Entity {
  return { ...entity, ...omitBy(changes, isUndefined) };
}

export function getNextSortOrder(entities: { sortOrder: number }[]): number {
  return Math.max(-1, ...entities.map((entity) => entity.sortOrder)) + 1;
}

/** Inserts `entry` into a newest-first list, ahead of the entries that have the same time. */
export function insertNewestFirst<Entry>(
  entries: Entry[],
  entry: Entry,
  getTimestamp: (entry: Entry) => string,
): Entry[] {
  const time = Date.parse(getTimestamp(entry));
  const olderIndex = entries.findIndex((other) => Date.parse(getTimestamp(other)) <= time);
  const index = olderIndex === -1 ? entries.length : olderIndex;
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}
