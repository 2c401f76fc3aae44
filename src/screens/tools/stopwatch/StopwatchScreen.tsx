import type { ReactNode } from 'react';

import { addLap, getLaps, INITIAL_STOPWATCH, MAX_LAP_COUNT, toggleStopwatch } from '@/domain/tools/stopwatch';
import { useStoredValue } from '@/hooks/useStoredValue';

import { ClockControls } from '../clock/ClockControls';
import { AccessGate } from '../common/AccessGate';
import { ToolLayout } from '../common/ToolLayout';
import { LapList } from './LapList';
import { StopwatchFace } from './StopwatchFace';

export function StopwatchScreen(): ReactNode {
  const [stopwatch, setStopwatch] = useStoredValue('tools.stopwatch.v1', INITIAL_STOPWATCH);
  const isRunning = stopwatch.startTime !== null;
  const hasStarted = isRunning || stopwatch.accumulatedMs > 0;

  return (
    <AccessGate isRunning={isRunning}>
      <ToolLayout
        inverse
        keepsScreenAwake={isRunning}
        renderStage={(size) => <StopwatchFace stopwatch={stopwatch} size={size} />}
        settings={<LapList laps={getLaps(stopwatch)} />}
        actions={
          <ClockControls
            canReset={hasStarted}
            onReset={() => setStopwatch(INITIAL_STOPWATCH)}
            isRunning={isRunning}
            startLabel={hasStarted ? 'Resume' : 'Start'}
            onToggle={() => setStopwatch(toggleStopwatch(stopwatch, Date.now()))}
            extraControl={{
              label: 'Lap',
              face: { icon: 'flag' },
              disabled: !isRunning || stopwatch.splitsMs.length >= MAX_LAP_COUNT,
              onPress: () => setStopwatch(addLap(stopwatch, Date.now())),
            }}
          />
        }
      />
    </AccessGate>
  );
}
