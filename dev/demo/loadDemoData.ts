import { subDays, subMinutes } from 'date-fns';
import { partition } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { getLocalDay } from '@/domain/localDay';
import type { Classroom } from '@/domain/types';

import { buildAwardHistory } from './awardHistory';
import { CLASS_4B, CLASS_5A, FOREST_CLUB } from './classroomPlans';
import { createClassroom } from './createClassroom';
import { shareClassroom, type TeacherAccount } from './teacherAccount';

export interface DemoClassrooms {
  class4B: Classroom;
  class5A: Classroom;
  forestClub: Classroom;
}

async function setGoal(teacher: TeacherAccount, classId: string, name: string): Promise<void> {
  const goal = { name, targetPoints: 750, startedAt: subDays(new Date(), 14).toISOString() };
  await teacher.sendOperations({ type: 'set_goal', classId, goal });
}

/** Today's other events: two rewards, and an absence. */
async function addTodaysEvents(teacher: TeacherAccount, { id: classId, students, rewards }: Classroom): Promise<void> {
  const now = new Date();
  const [reward] = rewards;
  for (const { id: studentId, nickname } of students) {
    if (reward && ['Ana', 'Maya'].includes(nickname)) {
      const createdAt = subMinutes(now, 3 * nickname.length).toISOString();
      const redemption = { redemptionId: randomUUID(), rewardId: reward.id, cost: reward.cost, createdAt };
      await teacher.sendOperations({ type: 'redeem_reward', classId, studentId, ...redemption });
    }
    if (nickname === 'Finn') {
      const { localDate } = getLocalDay(now, teacher.timeZone);
      await teacher.sendOperations({ type: 'set_attendance', classId, studentId, localDate, absent: true });
    }
  }
}

/** Gives two teachers three classes with three weeks of awards, all through the API. */
export async function loadDemoData(owner: TeacherAccount, coteacher: TeacherAccount): Promise<DemoClassrooms> {
  const class4B = await createClassroom(owner, CLASS_4B);
  const class5A = await createClassroom(coteacher, CLASS_5A);
  const forestClub = await createClassroom(owner, FOREST_CLUB);
  await shareClassroom(class4B.id, owner, coteacher);
  await shareClassroom(class5A.id, coteacher, owner);
  await setGoal(owner, class4B.id, 'Class picnic');
  await setGoal(coteacher, class5A.id, 'Film afternoon');

  const awards4B = buildAwardHistory(class4B, { dayCount: 21, dailyCount: 18 });
  const [coteacherAwards, ownerAwards] = partition(awards4B, (award) => awards4B.indexOf(award) % 4 === 0);
  await owner.sendOperations(...ownerAwards, ...buildAwardHistory(forestClub, { dayCount: 14, dailyCount: 4 }));
  await coteacher.sendOperations(...coteacherAwards, ...buildAwardHistory(class5A, { dayCount: 21, dailyCount: 16 }));

  const mistakenAward = ownerAwards.at(-3);
  if (mistakenAward) {
    const { classId, batchId, studentIds, points } = mistakenAward;
    await owner.sendOperations({ type: 'revoke_awards', classId, batchId, studentIds, points });
  }
  await addTodaysEvents(owner, class4B);

  return {
    class4B: await owner.fetchClassroom(class4B.id),
    class5A: await owner.fetchClassroom(class5A.id),
    forestClub: await owner.fetchClassroom(forestClub.id),
  };
}
