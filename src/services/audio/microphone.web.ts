import { measureLevel } from '@/domain/tools/noiseLevel';

import type { Microphone, MicrophoneSession } from './types';

/** The browser's voice processing would turn a steady noise down by about 20 dB. */
const UNPROCESSED_AUDIO = { autoGainControl: false, echoCancellation: false, noiseSuppression: false };
/** 85 ms at 48 kHz. */
const WINDOW_SAMPLE_COUNT = 4096;

function createSession(stream: MediaStream): MicrophoneSession {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: WINDOW_SAMPLE_COUNT });
  const samples = new Float32Array(WINDOW_SAMPLE_COUNT);
  context.createMediaStreamSource(stream).connect(analyser);

  return {
    readLevel() {
      analyser.getFloatTimeDomainData(samples);
      return measureLevel(samples);
    },
    close() {
      stream.getTracks().forEach((track) => track.stop());
      return context.close();
    },
  };
}

export function createMicrophone(): Microphone {
  return {
    async open() {
      try {
        return createSession(await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO }));
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
        throw error;
      }
    },
  };
}
