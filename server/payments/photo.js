import { fork } from "node:child_process";
import { LIMITS, MINUTE } from "#rules";
import { refuse, refuseField } from "../http/refusal.js";
import { createTurns } from "../http/turns.js";

// Photos are decoded one at a time, in a process of their own. Inside the server, the memory that
// decoding frees would never go back to the system, and a decoder that hangs could not be stopped.

let decoder = null;
let idleTimer;
const inTurn = createTurns();

function startDecoder() {
  const child = fork(new URL("./photo-process.js", import.meta.url), {
    execArgv: [],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    // With these, glibc gives large blocks back as soon as they are freed.
    env: { ...process.env, MALLOC_ARENA_MAX: "1", MALLOC_MMAP_THRESHOLD_: "131072" },
  });
  const forget = () => decoder === child && (decoder = null);
  child.on("error", forget).on("exit", forget);
  child.unref();
  child.channel?.unref();
  return child;
}

function stopDecoder() {
  decoder?.kill("SIGKILL");
  decoder = null;
}

function decode(file) {
  clearTimeout(idleTimer);
  const child = (decoder ??= startDecoder());
  return new Promise((resolve) => {
    function finish(answer) {
      clearTimeout(timer);
      child.off("message", finish).off("exit", lost).off("error", lost);
      idleTimer = setTimeout(stopDecoder, MINUTE).unref();
      resolve(answer);
    }
    const lost = () => finish({ error: "busy" });
    const timer = setTimeout(() => {
      stopDecoder();
      finish({ error: "too_large" });
    }, LIMITS.receiptDecodingTime);
    child.on("message", finish).on("exit", lost).on("error", lost).send(file);
  });
}

/** The photo in `file` as it is stored: a small, upright JPEG with no metadata. */
export async function cleanPhoto(file) {
  const { image, error } = await inTurn("decoder", () => decode(file));
  if (error === "not_an_image") refuseField("receipt", error);
  return image ?? refuse(error === "busy" ? 503 : 413, error);
}
