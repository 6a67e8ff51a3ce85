import { getI18n } from "react-i18next";

import { wasSaved } from "../api/requestIds";
import { showToast } from "../utils/toast";
import { useConnection } from "./connection";
import { queueFormPhoto } from "./receipts";
import { drafts } from "./userData";
import { refreshVisible, whileVisible } from "./visible";

// A draft with an `id` made a request that was never answered. See hooks/useDraft.js.

const TOAST_MS = 6000;
const openKeys = new Set();
const asking = new Map();
// The drafts that the server has answered about. One that is written again is asked about again.
const answered = new WeakSet();
let watching = false;

const savedDraft = (key) => ({
  key,
  read: () => drafts.get(key),
  write: (next) => (next ? drafts.set(key, next) : drafts.remove(key)),
});

/**
 * Ends a draft whose request turns out to be saved, and sends its photo on. One that was edited
 * afterwards is kept, for its form to ask about. Gives `{id, changed}`.
 */
export function settleArrived({ key, read, write }, { keepEdits = true } = {}) {
  const { id, sent, told } = read();
  const changed = !sent && keepEdits;
  if (!changed) {
    if (key) queueFormPhoto(key, id);
    write(undefined);
  }
  if (sent) {
    const { t } = getI18n();
    const message = t("common.draft.arrivedWhy");
    showToast(told ?? t("common.draft.arrived"), { message, duration: TOAST_MS });
  }
  refreshVisible();
  return { id, changed };
}

/** Asks the server about a draft's unanswered request, and settles the draft if it was saved. */
export function findOut(draft) {
  const { id } = draft.read();
  if (!asking.has(id)) {
    const answer = wasSaved(id)
      .then((saved) => (saved && draft.read()?.id === id ? settleArrived(draft) : null))
      .finally(() => asking.delete(id));
    asking.set(id, answer);
  }
  return asking.get(id);
}

function findOutAll() {
  if (!watching || !useConnection.getState().online) return;
  for (const [key, draft] of Object.entries(drafts.all())) {
    if (!draft?.sent || answered.has(draft) || openKeys.has(key)) continue;
    findOut(savedDraft(key)).then(
      () => answered.add(draft),
      () => {},
    );
  }
}

/** An open form looks after its own draft. Returns the function that hands it back. */
export function holdDraft(key) {
  openKeys.add(key);
  return () => {
    openKeys.delete(key);
    findOutAll();
  };
}

/** Looks into unanswered requests now, and with every reload. Returns what stops it. */
export function watchLostRequests() {
  watching = true;
  findOutAll();
  const unsubscribe = whileVisible(findOutAll);
  return () => {
    watching = false;
    unsubscribe();
  };
}
