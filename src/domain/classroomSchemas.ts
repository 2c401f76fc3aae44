import { mixed, object, string, type ObjectSchema, type StringSchema } from 'yup';

import {
  MAX_BEHAVIOUR_NAME_LENGTH,
  MAX_BEHAVIOUR_POINTS,
  MAX_GOAL_TARGET_POINTS,
  MAX_NAME_LENGTH,
  MAX_NICKNAME_LENGTH,
  MAX_REWARD_COST,
  MIN_BEHAVIOUR_POINTS,
  MIN_GOAL_TARGET_POINTS,
  MIN_REWARD_COST,
} from '@/constants/limits';

import { getNameKey } from './names';
import type { Behaviour, Group, GroupColour, Reward } from './types';
import { buildTextSchema, buildWholeNumberSchema } from './validation';

export const NICKNAME_RULES = { maxLength: MAX_NICKNAME_LENGTH, requiredMessage: 'Enter a first name or nickname' };

export const NICKNAME_SCHEMA = object({ nickname: buildTextSchema(NICKNAME_RULES) });

export const CLASSROOM_SCHEMA = object({
  name: buildTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Give the class a name' }),
});

export const GOAL_SCHEMA = object({
  name: buildTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Give the goal a name' }),
  targetPoints: buildWholeNumberSchema({ min: MIN_GOAL_TARGET_POINTS, max: MAX_GOAL_TARGET_POINTS }),
});

interface Named {
  name: string;
  archived?: boolean;
}

/** Archived `siblings` keep their names, so that restoring one never gives a duplicate. */
function buildUniqueNameSchema(noun: string, maxLength: number, siblings: readonly Named[]): StringSchema<string> {
  return buildTextSchema({ maxLength, requiredMessage: `Give the ${noun} a name` }).test((name, context) => {
    const match = siblings.find((sibling) => getNameKey(sibling.name) === getNameKey(name ?? ''));
    if (!match) return true;
    return context.createError({
      message: match.archived
        ? `An archived ${noun} has that name. Restore it, or choose another name.`
        : `This class already has a ${noun} with that name`,
    });
  });
}

export function buildBehaviourSchema(
  siblings: readonly Named[],
): ObjectSchema<Pick<Behaviour, 'name' | 'points' | 'icon'>> {
  return object({
    name: buildUniqueNameSchema('behaviour', MAX_BEHAVIOUR_NAME_LENGTH, siblings),
    points: buildWholeNumberSchema({ min: MIN_BEHAVIOUR_POINTS, max: MAX_BEHAVIOUR_POINTS }),
    icon: string().required(),
  });
}

export function buildRewardSchema(siblings: readonly Named[]): ObjectSchema<Pick<Reward, 'name' | 'cost' | 'icon'>> {
  return object({
    name: buildUniqueNameSchema('reward', MAX_NAME_LENGTH, siblings),
    cost: buildWholeNumberSchema({ min: MIN_REWARD_COST, max: MAX_REWARD_COST }),
    icon: string().required(),
  });
}

export function buildGroupSchema(
  siblings: readonly Named[],
): ObjectSchema<Pick<Group, 'name' | 'colour'> & { studentIds: string[] }> {
  return object({
    name: buildUniqueNameSchema('group', MAX_NAME_LENGTH, siblings),
    colour: mixed<GroupColour>().required(),
    studentIds: mixed<string[]>().required(),
  });
}
