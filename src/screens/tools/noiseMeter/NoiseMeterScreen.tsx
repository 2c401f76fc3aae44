import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useShowToast } from '@/context/ToastContext';
import { calibrateThreshold, DEFAULT_THRESHOLD_DB } from '@/domain/tools/noiseLevel';
import { useStoredValue } from '@/hooks/useStoredValue';

import { AccessGate } from '../common/AccessGate';
import { ToolLayout } from '../common/ToolLayout';
import { useToolRoute } from '../common/useToolRoute';
import { MicrophoneMessage } from './MicrophoneMessage';
import { NoiseScene } from './NoiseScene';
import { ThresholdCard } from './ThresholdCard';
import { useNoiseMonitor } from './useNoiseMonitor';

function NoiseMeter(): ReactNode {
  const showToast = useShowToast();
  const { isFullScreen } = useToolRoute();
  const [isListening, setIsListening] = useState(true);
  const [threshold, setThreshold] = useStoredValue('tools.noiseThreshold.v1', DEFAULT_THRESHOLD_DB);
  const { monitor, failure, retry } = useNoiseMonitor(isListening, threshold);
  const recentLevels = monitor?.recentLevels ?? [];
  const zone = monitor?.zone ?? 'off';

  function calibrateToRoom(): void {
    const calibratedThreshold = calibrateThreshold(recentLevels);
    setThreshold(calibratedThreshold);
    showToast(`Fox now wakes at ${calibratedThreshold} dB, a little above this room`);
  }

  if (failure) return <MicrophoneMessage failure={failure} onRetry={retry} />;

  return (
    <ToolLayout
      keepsScreenAwake={isListening}
      renderStage={(size) => <NoiseScene zone={zone} size={size} />}
      settings={
        <ThresholdCard level={monitor && Math.round(monitor.level)} threshold={threshold} onChange={setThreshold} />
      }
      actions={
        <ButtonRow>
          {!isFullScreen && (
            <Button
              variant="outline"
              label="Calibrate"
              disabled={recentLevels.length === 0}
              onPress={calibrateToRoom}
            />
          )}
          <Button
            grow
            variant={isListening ? 'tonal' : 'primary'}
            icon={isListening ? 'mic-off-outline' : 'mic-outline'}
            label={isListening ? 'Stop listening' : 'Start listening'}
            onPress={() => setIsListening(!isListening)}
          />
        </ButtonRow>
      }
    />
  );
}

export function NoiseMeterScreen(): ReactNode {
  return (
    <AccessGate>
      <NoiseMeter />
    </AccessGate>
  );
}
