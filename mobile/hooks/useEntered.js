import { useDeferredValue } from "react";

/**
 * False for a component's first drawing only. What waits for it is drawn in a second pass, so that
 * on a slow phone a tap is answered at once, and another tap can interrupt the rest.
 */
export const useEntered = () => useDeferredValue(true, false);
