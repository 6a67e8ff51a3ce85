import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { refreshVisible } from "../store/visible";
import { errorText } from "../utils/errorText";
import { showToast } from "../utils/toast";

const REFRESH_WAIT_MS = 1500;

// Staying busy until the screen has caught up keeps a stale button from being pressed again.
async function catchUp() {
  // A tick later, so that a screen that the action has just left is not reloaded.
  await new Promise((resolve) => setTimeout(resolve));
  await new Promise((resolve) => {
    const limit = setTimeout(resolve, REFRESH_WAIT_MS);
    refreshVisible().then(() => resolve(clearTimeout(limit)));
  });
}

/**
 * Runs `perform` one call at a time, then reloads the visible screen. `run` never throws: it
 * resolves to true on success. `success` is the text of a toast.
 */
export function useAction(perform, { onSuccess, onError, success } = {}) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const out = useRef(false);
  const lastArguments = useRef([]);

  async function run(...args) {
    if (out.current) return false;
    out.current = true;
    lastArguments.current = args;
    setBusy(true);
    setFailure(null);
    try {
      let result;
      try {
        result = await perform(...args);
      } catch (error) {
        if (error.name !== "ApiError") console.error(error);
        setFailure(error);
        onError?.(error);
        // A conflict means that the screen shows an older state than the server's.
        if (error.status === 409) refreshVisible();
        return false;
      }
      if (success) showToast(success);
      await onSuccess?.(result, ...args);
      await catchUp();
      return true;
    } finally {
      out.current = false;
      setBusy(false);
    }
  }

  return {
    run,
    busy,
    failure,
    error: failure ? errorText(t, failure) : null,
    retry: failure?.retryable ? () => run(...lastArguments.current) : undefined,
    clearError: () => setFailure(null),
  };
}
