import { uniqBy } from 'es-toolkit';

import type { BehaviourPreset, BehaviourTemplate } from '@/constants/behaviourPresets';

import { getAwardableBehaviours } from './awards';
import { getNameKey } from './names';
import type { Behaviour, Classroom } from './types';

export interface BehaviourImport {
  newBehaviours: BehaviourTemplate[];
  /** Restored rather than created again, so that their awards stay together in stats. */
  archivedBehaviours: Behaviour[];
}

/** Returns the behaviours of each of `classrooms` that has any, in the form of a ready-made set. */
export function getClassroomPresets(classrooms: readonly Classroom[]): BehaviourPreset[] {
  return classrooms
    .map((classroom) => ({
      id: classroom.id,
      name: `Copy from ${classroom.name}`,
      behaviours: getAwardableBehaviours(classroom).map(({ name, points, icon }) => ({ name, points, icon })),
    }))
    .filter((preset) => preset.behaviours.length > 0);
}

/** Works out what adding `templates` to a class with `behaviours` takes, so that no name is there twice. */
export function planBehaviourImport(behaviours: Behaviour[], templates: BehaviourTemplate[]): BehaviourImport {
  const plan: BehaviourImport = { newBehaviours: [], archivedBehaviours: [] };
  for (const template of uniqBy(templates, ({ name }) => getNameKey(name))) {
    const matches = behaviours.filter(({ name }) => getNameKey(name) === getNameKey(template.name));
    const [match] = matches;
    if (!match) plan.newBehaviours.push(template);
    else if (matches.every(({ archived }) => archived)) plan.archivedBehaviours.push(match);
  }
  return plan;
}
