import type { ReactNode } from 'react';

import { addMinute, createTimer, type Timer } from '@/domain/tools/timer';

import { ClockControls } from '../clock/ClockControls';
import { AccessGate } from '../common/AccessGate';
import { ToolLayout } from '../common/ToolLayout';
import { TimerFace } from './TimerFace';
import { TimerPresets } from './TimerPresets';
import { useTimer } from './useTimer';

const START_LABELS: Partial<Record<Timer['status'], string>> = { paused: 'Resume', finished: 'Restart' };

export function TimerScreen(): ReactNode {
  const { timer, setTimer, toggleTimer, resetTimer } = useTimer();
  const isRunning = timer.status === 'running';

  return (
    <AccessGate isRunning={isRunning || timer.status === 'paused'}>
      <ToolLayout
        inverse
        keepsScreenAwake={isRunning}
        renderStage={(size) => <TimerFace timer={timer} size={size} />}
        settings={
          <TimerPresets durationMs={timer.durationMs} onChange={(durationMs) => setTimer(createTimer(durationMs))} />
        }
        actions={
          <ClockControls
            canReset={timer.status !== 'idle'}
            onReset={resetTimer}
            isRunning={isRunning}
            startLabel={START_LABELS[timer.status] ?? 'Start'}
            onToggle={toggleTimer}
            extraControl={{
              label: 'Minute',
              face: { text: '+1' },
              onPress: () => setTimer(addMinute(timer, Date.now())),
            }}
          />
        }
      />
    </AccessGate>
  );
}
