import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { estimateRoomLevel } from '@/domain/tools/noiseLevel';
import {
  addNoiseSample,
  INITIAL_NOISE_MONITOR,
  SAMPLE_INTERVAL_MS,
  type NoiseMonitor,
} from '@/domain/tools/noiseMonitor';
import { usePlaySound } from '@/hooks/usePlaySound';
import type { MicrophoneSession } from '@/services/audio/types';

export type MicrophoneFailure = 'denied' | 'unavailable';

interface NoiseMonitorState {
  /** Null until the microphone has delivered a sample. */
  monitor: NoiseMonitor | null;
  failure: MicrophoneFailure | null;
  retry: () => void;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Samples the microphone and plays the too-loud sound. The microphone is open only while `isEnabled`, the screen is
 * focused and the app is in the foreground, so returning from the system's settings checks the permission again.
 */
export function useNoiseMonitor(isEnabled: boolean, threshold: number): NoiseMonitorState {
  const { microphone, soundPlayer } = useServices();
  const playSound = usePlaySound();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  const [monitor, setMonitor] = useState<NoiseMonitor | null>(null);
  const [failure, setFailure] = useState<MicrophoneFailure | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const isActive = isEnabled && isFocused && isInForeground;

  const processSample = useEffectEvent((previous: NoiseMonitor, levelDbfs: number): NoiseMonitor => {
    const level = estimateRoomLevel(levelDbfs);
    const next = addNoiseSample(previous, { level, threshold, isAppPlaying: soundPlayer.isPlaying() });
    if (next.shouldAlert) playSound('tooLoud');
    setMonitor(next);
    return next;
  });

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    let interval: ReturnType<typeof setInterval> | undefined;

    function startSampling(session: MicrophoneSession): void {
      let latestMonitor = INITIAL_NOISE_MONITOR;
      interval = setInterval(
        () => (latestMonitor = processSample(latestMonitor, session.readLevel())),
        SAMPLE_INTERVAL_MS,
      );
    }

    const opening = microphone.open().then(
      (session) => {
        if (!isCancelled) setFailure(session ? null : 'denied');
        if (!isCancelled && session) startSampling(session);
        return session;
      },
      () => {
        if (!isCancelled) setFailure('unavailable');
        return null;
      },
    );

    return () => {
      isCancelled = true;
      clearInterval(interval);
      setMonitor(null);
      opening.then((session) => session?.close()).catch(console.warn);
    };
  }, [isActive, microphone, attemptCount]);

  return { monitor, failure, retry: () => setAttemptCount(attemptCount + 1) };
}
