import { useEffect, useEffectEvent } from 'react';

import { useSessionContext } from '@/context/SessionContext';
import type { ServerEvent } from '@/domain/types';

/** Calls `handler` for each WebSocket event of `type` while the component is mounted. */
export function useServerEvent(type: ServerEvent['type'], handler: (event: ServerEvent) => void): void {
  const { serverEventListeners } = useSessionContext();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (event: ServerEvent): void => {
      if (event.type === type) {
        handleEvent(event);
      }
    };
    serverEventListeners.add(listener);
    return () => void serverEventListeners.delete(listener);
  }, [serverEventListeners, type]);
}
