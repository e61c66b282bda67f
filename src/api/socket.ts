import { io, type Socket } from "socket.io-client";

import { getDevice } from "@/device/services";
import { getBackoffMs } from "@/utils/backoff";

import { getUnexpiredTokens } from "./authorization";
import type { Schemas } from "./types";

type EventPayloads = {
  "program:updated": Schemas["ProgramUpdatedEvent"];
  "message:new": Schemas["MessageNewEvent"];
  "message:read": Schemas["MessageReadEvent"];
  "feedback:submitted": Schemas["FeedbackSubmittedEvent"];
  "patient:updated": Schemas["PatientUpdatedEvent"];
};
type EventName = keyof EventPayloads;
type EventSocket = Socket<{
  [Name in EventName]: (payload: EventPayloads[Name]) => void;
}>;

/**
 * Opens a socket that reconnects with backoff until `close` is called. socket.io's own
 * reconnection is off because it stops when the server disconnects, as it does at token expiry.
 */
function openSocket(): { socket: EventSocket; close: () => void } {
  const socket: EventSocket = io(getDevice().apiUrl, {
    transports: ["websocket"],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function connect(): void {
    getUnexpiredTokens().then(({ access }) => {
      if (isClosed) return;
      socket.auth = { token: access };
      socket.connect();
    }, scheduleReconnect);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isClosed)
      reconnectTimer = setTimeout(connect, getBackoffMs(failureCount++));
  }

  function close(): void {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  }

  socket.on("connect", () => {
    failureCount = 0;
  });
  socket.on("connect_error", scheduleReconnect);
  socket.on("disconnect", scheduleReconnect);
  connect();
  return { socket, close };
}

export type { EventName };
export { openSocket };
