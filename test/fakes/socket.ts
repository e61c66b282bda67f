import { EventEmitter } from "node:events";

const socket = new EventEmitter();

function openSocket() {
  return { socket, close: () => socket.removeAllListeners() };
}

/** Delivers a server event to the rendered app. */
function emitServerEvent(eventName, payload?) {
  socket.emit(eventName, payload);
}

export { emitServerEvent, openSocket };
