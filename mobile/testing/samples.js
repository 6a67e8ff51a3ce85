import { execFileSync } from "node:child_process";
import path from "node:path";

const SCRIPT = path.join(__dirname, "../../scripts/sample-replies.js");

/** What `server/testing/samples/NAME.js` collects from the real server. Call it once in a file. */
export const sampleReplies = (name) =>
  JSON.parse(execFileSync(process.execPath, [SCRIPT, name], { maxBuffer: Infinity }));
