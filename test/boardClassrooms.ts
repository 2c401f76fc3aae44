import { getLocalDay } from '@/domain/localDay';

import { buildClassroom, buildGroup, buildStudent } from './builders';

export const oak = buildGroup({ name: 'Oak' });
export const ana = buildStudent({ nickname: 'Ana', groupId: oak.id });
export const ben = buildStudent({ nickname: 'Ben', groupId: oak.id });
export const cy = buildStudent({ nickname: 'Cy' });

export function buildClassOfThree(overrides = {}) {
  return buildClassroom({ groups: [oak], students: [ana, ben, cy], ...overrides });
}

export function buildClassWithBenAbsent() {
  const { localDate } = getLocalDay(Date.now(), 'Europe/London');
  return buildClassOfThree({ absences: [{ studentId: ben.id, localDate }] });
}
