import { loadCode } from "../utils/loadCode";

/** The files that call `defineStep`. They load at a start that finds steps waiting. */
export const STEP_KINDS = [
  () => loadCode(() => import("../screens/portions/steps")),
  () => loadCode(() => import("../screens/fulfilment/steps")),
];
