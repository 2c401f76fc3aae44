import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useServices } from '@/context/ServicesContext';

import { ToolMessage } from '../common/ToolMessage';
import type { MicrophoneFailure } from './useNoiseMonitor';

const PURPOSE = 'The noise meter only measures how loud the room is.';
const BROWSER_INSTRUCTIONS = 'Select the icon at the start of the address bar, allow the microphone, then try again.';

interface MicrophoneMessageProps {
  failure: MicrophoneFailure;
  onRetry: () => void;
}

export function MicrophoneMessage({ failure, onRetry }: MicrophoneMessageProps): ReactNode {
  const { openSettings } = useServices().microphone;
  const retryButton = <Button label="Try again" icon="refresh" onPress={onRetry} />;

  if (failure === 'unavailable') {
    return (
      <ToolMessage action={retryButton}>
        <EmptyState
          illustration="microphoneOff"
          title="The microphone didn’t start"
          message="Check that this device has a microphone, and that no call or other app is using it."
        />
      </ToolMessage>
    );
  }
  return (
    <ToolMessage
      action={
        openSettings ? <Button label="Open settings" icon="settings-outline" onPress={openSettings} /> : retryButton
      }
    >
      <EmptyState
        illustration="microphoneOff"
        title="Microphone access is off"
        message={`${PURPOSE} ${openSettings ? 'Turn on access to use it.' : BROWSER_INSTRUCTIONS}`}
      />
    </ToolMessage>
  );
}
