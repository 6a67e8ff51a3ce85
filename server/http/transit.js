import { Socket } from "node:net";

// Smaller replies fit in the system's own buffer for the socket.
const SMALLEST_COUNTED_REPLY = 32 * 1024;
// What a piece of a body costs besides its bytes.
const CHUNK_OVERHEAD = 256;

/**
 * Bounds the memory that slow or stalled clients hold, in bodies half sent and replies not yet
 * taken. Over `maxBytes`, the oldest loses its connection. Refusing the newest instead would let a
 * few stalled connections keep everyone else out.
 */
export function boundBytesInTransit(app, maxBytes) {
  const holds = new Set();
  let total = 0;

  function release(hold) {
    if (holds.delete(hold)) total -= hold.bytes;
  }

  /** Counts what `stream` holds until it closes. Returns the function that adds to that. */
  function hold(stream, socket) {
    const held = { socket, bytes: 0 };
    // An injected request has no connection, and never closes.
    if (socket instanceof Socket) holds.add(held);
    stream.once("close", () => release(held));
    return (bytes) => {
      if (!holds.has(held)) return;
      held.bytes += bytes;
      total += bytes;
      for (const oldest of holds) {
        if (total <= maxBytes) break;
        release(oldest);
        oldest.socket.destroy();
      }
    };
  }

  app.addHook("preParsing", (request, reply, body, done) => {
    // An upload is not parsed here, but written to a file.
    const type = request.headers["content-type"];
    if (type && request.method !== "GET" && !/^multipart\/form-data/i.test(type)) {
      const add = hold(body, request.socket);
      // Paused, so that listening does not start the flow before the parser is ready.
      body.pause().on("data", ({ length }) => add(length + CHUNK_OVERHEAD));
    }
    done();
  });

  app.addHook("onSend", (request, reply, payload, done) => {
    if (payload?.length >= SMALLEST_COUNTED_REPLY) hold(reply.raw, request.socket)(payload.length);
    done();
  });
}
