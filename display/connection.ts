import type { DisplayState, ErrorResponse } from '@/domain/types';

const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 5000;

export type DisplayEvent = { type: 'state'; state: DisplayState } | { type: 'not_found' } | { type: 'unreachable' };

async function fetchDisplayEvent(url: string): Promise<DisplayEvent> {
  // Many classroom screens have a browser that predates AbortSignal.timeout.
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { cache: 'no-store', signal: controller.signal });
    if (response.ok) return { type: 'state', state: await response.json() };
    // A proxy may answer 404 while the server restarts, so only the API's own code means a voided link.
    const error: ErrorResponse = await response.json();
    return { type: error.code === 'display_not_found' ? 'not_found' : 'unreachable' };
  } catch {
    return { type: 'unreachable' };
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Reports the display's state from its WebSocket and from a poll, which is enough by itself where WebSockets
 * are blocked. Polling continues after `not_found`, because a deleted class can be restored.
 */
export function subscribeToDisplay(token: string, onEvent: (event: DisplayEvent) => void): void {
  const stateUrl = `${location.origin}/display/${token}`;
  let socket: WebSocket | undefined;
  let messageCount = 0;

  function openSocket(): void {
    socket = new WebSocket(`${stateUrl.replace(/^http/, 'ws')}/events`);
    socket.onmessage = (message: MessageEvent<string>) => {
      messageCount += 1;
      onEvent({ type: 'state', state: JSON.parse(message.data) });
    };
    socket.onclose = () => (socket = undefined);
  }

  async function pollState(): Promise<void> {
    const messageCountAtRequest = messageCount;
    const event = await fetchDisplayEvent(stateUrl);
    setTimeout(pollState, POLL_INTERVAL_MS);
    // A message that arrived during the request may be newer than the response.
    if (messageCount === messageCountAtRequest) onEvent(event);
    if (event.type === 'state' && !socket) openSocket();
  }

  void pollState();
}
