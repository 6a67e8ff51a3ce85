import { useEffect, useEffectEvent, useRef, useState } from "react";

import { sendAs, wasSaved } from "../api/requestIds";
import { findOut, holdDraft, settleArrived } from "../store/lostRequests";
import { newId } from "../utils/newId";
import { useAction } from "./useAction";
import { useOnline } from "./useOnline";

const ARRIVED = { name: "ApiError", code: "arrived" };

/**
 * The sending half of useForm. A request is `{input, values}`: the body, and what the user saw.
 * `earlier` is `{id, changed}` once a request whose reply was lost is known to be saved.
 */
export function useSending(draft, options) {
  const { creates, success } = options;
  const { key } = draft;
  const online = useOnline();
  const [values, setValues] = useState(null);
  const [earlier, setEarlier] = useState(null);
  // The request that this visit last sent, for as long as Retry would send it again.
  const unanswered = useRef(null);

  // An edit that was changed again simply replaces whatever came of its first attempt.
  const isInDoubt = () => Boolean(draft.read()?.[creates ? "id" : "sent"]);

  function arrived(found) {
    unanswered.current = null;
    if (creates || !found.changed) setEarlier(found);
    if (!found.changed) options.onArrived?.();
  }

  async function deliver(request) {
    // The outbox looks after its own steps.
    if (options.offline) return options.submit(request.input);
    const isRetry = request === unanswered.current;
    const found = !isRetry && isInDoubt() && (await findOut(draft));
    if (found) {
      arrived(found);
      throw ARRIVED;
    }

    const { id: lostId, ...rest } = draft.read() ?? {};
    // A new record keeps one id through every edit, so that it cannot be made twice.
    const id = ((creates || isRetry) && lostId) || newId();
    const { input } = request;
    const record = creates ? { ...rest, edits: request.values } : rest;
    const inDoubt = id === lostId;
    await draft.write({
      ...record,
      id,
      sent: input,
      told: options.arrivedText?.(input) ?? success,
    });
    unanswered.current = request;
    try {
      return await (creates
        ? options.submit({ ...input, id })
        : sendAs(id, () => options.submit(input)));
    } catch (error) {
      if (error.retryable) {
        // Written again, since the server may have been asked while the request was out.
        if (draft.read()) draft.write({ ...draft.read() });
        throw error;
      }
      // A second attempt is often refused by the very state that the first one made.
      const reused = error.code === "id_reused";
      const saved = reused || (inDoubt && !creates && (await wasSaved(id)));
      unanswered.current = null;
      const { sent: _sent, ...unsent } = draft.read() ?? {};
      if (reused || !saved) draft.write({ ...unsent, id: inDoubt || reused ? id : undefined });
      if (!saved) throw error;
      arrived(settleArrived(draft));
      throw ARRIVED;
    }
  }

  const action = useAction(
    (request) => {
      setValues(request.values);
      setEarlier(null);
      return deliver(request);
    },
    {
      success,
      onSuccess(result, { input }) {
        unanswered.current = null;
        setValues(null);
        draft.discard();
        return options.onSuccess?.(result, input);
      },
      onError: (error) => error !== ARRIVED && options.onError(error),
    },
  );

  // What failed on this visit has its Retry. What an earlier visit left is looked into at once.
  const lookIntoLost = useEffectEvent(() => {
    if (action.busy || action.failure || !isInDoubt()) return;
    findOut(draft).then(
      (found) => found && arrived(found),
      () => {},
    );
  });
  useEffect(() => (key ? holdDraft(key) : undefined), [key]);
  useEffect(() => {
    if (online) lookIntoLost();
  }, [online, key]);

  const { failure } = action;
  const retryable = Boolean(failure?.retryable && values);
  return {
    send: action.run,
    busy: action.busy,
    error: failure?.fields || failure === ARRIVED ? null : action.error,
    failure,
    retryable,
    frozen: action.busy || retryable ? values : null,
    clear() {
      unanswered.current = null;
      setValues(null);
      action.clearError();
    },
    earlier,
    /** Keeps the later edits, as the start of another record. */
    forgetEarlier() {
      draft.write({ ...draft.read(), id: undefined });
      setEarlier(null);
    },
    /** Gives up the later edits for the record that was saved. */
    openSaved(otherwise) {
      if (earlier.changed) settleArrived(draft, { keepEdits: false });
      setEarlier(null);
      (options.openSaved ?? otherwise)(earlier.id);
    },
  };
}
