import logo from '@assets/brand/logo.svg';
import point from '@assets/brand/point.svg';
import emptyClasses from '@assets/scenes/empty-classes.svg';
import emptyHistory from '@assets/scenes/empty-history.svg';
import emptyRewards from '@assets/scenes/empty-rewards.svg';
import emptyStats from '@assets/scenes/empty-stats.svg';
import emptyStudents from '@assets/scenes/empty-students.svg';
import error from '@assets/scenes/error.svg';
import goalStage1 from '@assets/scenes/goal-stage-1.svg';
import goalStage2 from '@assets/scenes/goal-stage-2.svg';
import goalStage3 from '@assets/scenes/goal-stage-3.svg';
import goalStage4 from '@assets/scenes/goal-stage-4.svg';
import goalStage5 from '@assets/scenes/goal-stage-5.svg';
import invitation from '@assets/scenes/invitation.svg';
import microphoneOff from '@assets/scenes/microphone-off.svg';
import noiseFoxAsleep from '@assets/scenes/noise-fox-asleep.svg';
import noiseFoxAwake from '@assets/scenes/noise-fox-awake.svg';
import noiseFoxStirring from '@assets/scenes/noise-fox-stirring.svg';
import offline from '@assets/scenes/offline.svg';
import subscription from '@assets/scenes/subscription.svg';
import treeline from '@assets/scenes/treeline.svg';
import welcome from '@assets/scenes/welcome.svg';

export const ILLUSTRATIONS = {
  logo: { source: logo, aspectRatio: 1 },
  point: { source: point, aspectRatio: 1 },
  emptyClasses: { source: emptyClasses, aspectRatio: 240 / 180 },
  emptyHistory: { source: emptyHistory, aspectRatio: 240 / 180 },
  emptyRewards: { source: emptyRewards, aspectRatio: 240 / 180 },
  emptyStats: { source: emptyStats, aspectRatio: 240 / 180 },
  emptyStudents: { source: emptyStudents, aspectRatio: 240 / 180 },
  error: { source: error, aspectRatio: 240 / 180 },
  goalStage1: { source: goalStage1, aspectRatio: 1 },
  goalStage2: { source: goalStage2, aspectRatio: 1 },
  goalStage3: { source: goalStage3, aspectRatio: 1 },
  goalStage4: { source: goalStage4, aspectRatio: 1 },
  goalStage5: { source: goalStage5, aspectRatio: 1 },
  invitation: { source: invitation, aspectRatio: 240 / 180 },
  microphoneOff: { source: microphoneOff, aspectRatio: 240 / 180 },
  noiseFoxAsleep: { source: noiseFoxAsleep, aspectRatio: 300 / 220 },
  noiseFoxAwake: { source: noiseFoxAwake, aspectRatio: 300 / 220 },
  noiseFoxStirring: { source: noiseFoxStirring, aspectRatio: 300 / 220 },
  offline: { source: offline, aspectRatio: 240 / 180 },
  subscription: { source: subscription, aspectRatio: 240 / 180 },
  treeline: { source: treeline, aspectRatio: 1600 / 160 },
  welcome: { source: welcome, aspectRatio: 390 / 220 },
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
