import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState, useSyncExternalStore } from "react";

import { loadResource } from "../api/resources";
import { drawnReply, onDrawnChange } from "../outbox/overlay";
import { cache } from "../store/userData";
import { whileVisible } from "../store/visible";

// After this long with nothing to show, the spinner gives way to a retry prompt. The request
// stays out, so a late reply is still drawn.
const PATIENCE_MS = 8000;
const SLOW = { code: "slow", retryable: true };

/**
 * The data at `address` (from api/; null to load nothing): the saved copy at once, then the
 * server's, both as the outbox's waiting steps will leave them. It reloads whenever its screen is
 * shown, and on `refreshVisible` while it is.
 */
export function useResource(address) {
  const data = useSyncExternalStore(onDrawnChange, () => drawnReply(address));
  const [failure, setFailure] = useState(null);
  const attempts = useRef(0);

  const refresh = useCallback(async () => {
    if (!address) return;
    const attempt = ++attempts.current;
    const report = (error) => {
      if (attempt === attempts.current) setFailure(error ? { address, error } : null);
    };
    if (!cache.get(address)) report(null);
    const patience = setTimeout(() => report(SLOW), PATIENCE_MS);
    await loadResource(address).then(() => report(null), report);
    clearTimeout(patience);
  }, [address]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      return whileVisible(refresh);
    }, [refresh]),
  );

  const error = failure && failure.address === address ? failure.error : null;
  return { data, error, loading: Boolean(address) && data === undefined && !error, refresh };
}
