import { matchClaims } from "@kircha/rules";
import { getStringAsync } from "expo-clipboard";
import { useMemo, useState } from "react";

const CLEAR = { text: "", problem: null };

/**
 * The messages pasted so far, set against `payments`. They show the organizer's own balance, so
 * they live in this state alone: never in a draft, a store or a request.
 */
export function usePastedMessages(payments) {
  const [{ text, problem }, setPasted] = useState(CLEAR);
  const match = useMemo(
    () => (text && payments ? matchClaims(text, payments) : null),
    [text, payments],
  );

  /** Returns whether `more` was taken. If not, `problem` says why and earlier messages stay. */
  function add(more) {
    const joined = `${text}\n\n${more}`;
    const refusal = matchClaims(more, []).problem ?? matchClaims(joined, []).problem;
    setPasted({ text: refusal ? text : joined, problem: refusal });
    return !refusal;
  }

  return {
    match,
    problem,
    add,
    // A phone that refuses gives an empty text and a browser throws; both lead to pasting by hand.
    paste: async () => add(await getStringAsync().catch(() => "")),
    clear: () => setPasted(CLEAR),
    clearProblem: () => setPasted((pasted) => ({ ...pasted, problem: null })),
  };
}
