import { matchPastes, readPaste } from "@kircha/rules";
import { getStringAsync } from "expo-clipboard";
import { useMemo, useState } from "react";

import { choices } from "../../../store/userData";

const NONE = [];

/** Someone who left and joined again has two memberships, and their money is for the present one. */
function membersOf({ bills }) {
  const present = new Set(bills.filter(({ leftAt }) => !leftAt).map(({ userId }) => userId));
  return bills
    .filter(
      (bill) => !bill.leftAt || !bill.userId || bill.pendingCents || !present.has(bill.userId),
    )
    .map(({ id, displayName, phone, remainingCents }) => ({
      id,
      name: displayName,
      phone,
      remainingCents,
    }));
}

/**
 * The transfers pasted so far, set against a whole `ledger`. Each paste is read once. Messages show
 * the organizer's own balance, so they live in this state alone: never in a store or a request.
 */
export function useInbox(groupId, ledger) {
  const [pastes, setPastes] = useState(NONE);
  const [problem, setProblem] = useState(null);
  const asideKey = `aside:${groupId}`;
  const setAside = choices.useValue(asideKey) ?? NONE;

  const transfers = useMemo(() => {
    if (!ledger || pastes.length === 0) return null;
    const { group, payments: contributions, countedElsewhere } = ledger;
    const members = membersOf(ledger);
    const since = group.createdAt;
    return matchPastes(pastes, { members, contributions, since, countedElsewhere, setAside });
  }, [pastes, ledger, setAside]);

  /** Returns whether `text` was taken. If not, `problem` says why and earlier messages stay. */
  function add(text) {
    const paste = readPaste(text);
    setProblem(paste.problem);
    if (!paste.problem) setPastes((earlier) => [...earlier, paste]);
    return !paste.problem;
  }

  return {
    transfers,
    problem,
    add,
    // A phone that refuses gives an empty text and a browser throws; both lead to pasting by hand.
    paste: async () => add(await getStringAsync().catch(() => "")),
    clear() {
      setPastes(NONE);
      setProblem(null);
    },
    clearProblem: () => setProblem(null),
    setAside: ({ key }) => choices.set(asideKey, [...setAside, key]),
    takeBack: ({ keys }) =>
      choices.set(
        asideKey,
        setAside.filter((key) => !keys.includes(key)),
      ),
  };
}
