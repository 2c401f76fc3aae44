import { formatGroupName } from './awards';
import { getBehaviourName, getRewardName } from './entityNames';
import { getLocalDay } from './localDay';
import { buildPointsChart, type PointsChart } from './pointsChart';
import { getBehaviourTotals, sumPoints, type BehaviourTotal } from './stats';
import { STATS_RANGES, type StatsPeriod, type StatsRange } from './statsRange';
import type { Classroom, Student, StudentReport } from './types';

export interface ReportEntry {
  localDate: string;
  name: string;
  /** "+2" for an award, "5" for a redemption. */
  figure: string;
}

/** Everything that a report shows, on screen, on paper or in mail. It holds nothing about another student. */
export interface ReportContent {
  student: Student;
  classAndGroup: string;
  range: StatsRange;
  rangePhrase: string;
  /** Earned within the range. */
  points: number;
  behaviourTotals: BehaviourTotal[];
  chart: PointsChart;
  latestAwards: ReportEntry[];
  latestRedemptions: ReportEntry[];
}

interface ReportSource {
  classroom: Classroom;
  student: Student;
  report: StudentReport;
  range: StatsRange;
  period: StatsPeriod;
  timeZone: string;
}

/** "4B · Oak table". */
export function describeClassAndGroup(classroom: Classroom, student: Student): string {
  const group = classroom.groups.find(({ id }) => id === student.groupId);
  return group ? `${classroom.name} · ${formatGroupName(group)}` : classroom.name;
}

export function buildReportContent(source: ReportSource): ReportContent {
  const { classroom, student, report, range, period, timeZone } = source;
  const getLocalDate = (time: string): string => getLocalDay(Date.parse(time), timeZone).localDate;

  return {
    student,
    classAndGroup: describeClassAndGroup(classroom, student),
    range,
    rangePhrase: STATS_RANGES[range].phrase,
    points: sumPoints(report.byDay),
    behaviourTotals: getBehaviourTotals(classroom, report.byBehaviour),
    chart: buildPointsChart(period, report.byDay),
    latestAwards: report.latestAwards.map(({ behaviourId, points, awardedAt }) => ({
      localDate: getLocalDate(awardedAt),
      name: getBehaviourName(classroom, behaviourId),
      figure: `+${points}`,
    })),
    latestRedemptions: report.latestRedemptions.map(({ rewardId, cost, createdAt }) => ({
      localDate: getLocalDate(createdAt),
      name: getRewardName(classroom, rewardId),
      figure: String(cost),
    })),
  };
}
