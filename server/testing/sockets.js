import { once } from "node:events";
import net from "node:net";

/**
 * Sends a request's head and the first `part` of its body, and then nothing. `status` resolves to
 * the reply's, or to null if the connection is closed without one.
 */
export async function stall(url, route, headers, part = "") {
  const { hostname, port } = new URL(url);
  const socket = net.connect(port, hostname).on("error", () => {});
  await once(socket, "connect");
  const lines = Object.entries({ host: hostname, ...headers }).map((pair) => pair.join(": "));
  socket.write([`${route} HTTP/1.1`, ...lines, "", ""].join("\r\n"));
  const status = new Promise((resolve) => {
    socket.once("data", (reply) => resolve(Number(reply.toString().split(" ")[1])));
    socket.once("close", () => resolve(null));
  });
  const sent = new Promise((resolve) => socket.write(part, resolve));
  return { socket, status, sent };
}

/** A JSON request that stops one byte short. */
export const stallJson = (url, part) =>
  stall(
    url,
    "POST /auth/request-code",
    { "content-type": "application/json", "content-length": part.length + 1 },
    part,
  );

/** An upload, as `multipart` gives it, that stops short of its end. */
export const stallUpload = (url, { token }, payment, [body, headers]) =>
  stall(
    url,
    `POST /contributions/${payment.id}/receipt`,
    { ...headers, authorization: `Bearer ${token}`, "content-length": body.length },
    body.subarray(0, -100),
  );
