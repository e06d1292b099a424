import { onConnectionChange, onForeground, serverUrl } from '@concierge/device';
import type { TicketFrame } from '@concierge/rules';
import ReconnectingWebSocket from 'partysocket/ws';
import { accountPath, refreshLists } from '../cache/queryClient';
import { createSocketTicket } from '../generated';
import { emitFrame } from './frames';
import { setListening } from './listening';
import './messageEvent';

const heartbeatMs = 25_000;
const pongWaitMs = 8_000;

/** The frames that belong to no feature. `useLiveUpdates` answers the others. */
function refreshFor({ type }: TicketFrame): void {
  // Anything may have changed while no socket was listening.
  if (type === 'ready') void refreshLists();
  if (type === 'account_changed') void refreshLists(accountPath);
}

async function ticketUrl(): Promise<string> {
  const { ticket } = await createSocketTicket();
  return `${serverUrl().replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(ticket)}`;
}

/** Keeps the account's socket open until the returned function is called. */
export function openSocket(): () => void {
  let isTicketUnanswered = false;
  const nextUrl = async () => {
    const url = await ticketUrl();
    // The server answers, yet the last socket never got ready. A refused one is not told why: it may be a suspension.
    if (isTicketUnanswered) void refreshLists(accountPath);
    isTicketUnanswered = true;
    return url;
  };
  const socket = new ReconnectingWebSocket(nextUrl, null, {
    // Spread out, so that a building's phones do not all return in the same instant.
    minReconnectionDelay: 500 + Math.random() * 1_000,
    reconnectionDelayGrowFactor: 1.6,
    maxReconnectionDelay: 15_000,
    connectionTimeout: 10_000,
  });

  // A connection that died in a lift or a tunnel still looks open; only a missing answer tells.
  let deadline: ReturnType<typeof setTimeout> | undefined;
  const stopWaiting = () => {
    clearTimeout(deadline);
    deadline = undefined;
  };
  const isOpen = () => socket.readyState === socket.OPEN;
  const ping = () => {
    if (!isOpen() || deadline) return;
    socket.send('{"type":"ping"}');
    deadline = setTimeout(() => socket.reconnect(), pongWaitMs);
  };
  const wake = () => (isOpen() ? ping() : socket.reconnect());

  socket.onclose = () => {
    stopWaiting();
    setListening(false);
  };
  socket.onmessage = ({ data }) => {
    stopWaiting();
    const frame = JSON.parse(data) as TicketFrame;
    isTicketUnanswered = false;
    setListening(true);
    refreshFor(frame);
    emitFrame(frame);
  };

  const heartbeat = setInterval(ping, heartbeatMs);
  const stops = [onForeground(wake), onConnectionChange((online) => online && wake())];
  return () => {
    for (const stop of stops) stop();
    clearInterval(heartbeat);
    stopWaiting();
    socket.close();
  };
}
