import { BEHAVIOUR_PRESETS } from '@/constants/behaviourPresets';
import { getCatalogueIcon } from '@/constants/icons';

import { buildBehaviour } from '../../test/builders';
import { planBehaviourImport } from './behaviourSets';
import { buildBehaviourSchema } from './classroomSchemas';

const KINDNESS = { name: 'Kindness', points: 2, icon: 'heart' };

describe.each(BEHAVIOUR_PRESETS)('the set $name', ({ behaviours }) => {
  test('has six valid behaviours', () => {
    expect(behaviours.filter((behaviour) => buildBehaviourSchema([]).isValidSync(behaviour))).toHaveLength(6);
  });

  test('has an icon of each colour', () => {
    expect(new Set(behaviours.map(({ icon }) => getCatalogueIcon(icon).accent)).size).toBe(6);
  });
});

test('a behaviour in use is skipped, whatever its letter case', () => {
  const plan = planBehaviourImport([buildBehaviour({ name: 'KINDNESS' })], [KINDNESS]);

  expect(plan).toEqual({ newBehaviours: [], archivedBehaviours: [] });
});

test('an archived behaviour is restored rather than created again', () => {
  const archivedBehaviour = buildBehaviour({ archived: true });

  expect(planBehaviourImport([archivedBehaviour], [KINDNESS])).toEqual({
    newBehaviours: [],
    archivedBehaviours: [archivedBehaviour],
  });
});

test('a name that the source has twice is added once', () => {
  expect(planBehaviourImport([], [KINDNESS, KINDNESS]).newBehaviours).toEqual([KINDNESS]);
});
