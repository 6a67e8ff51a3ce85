import { listSteps, useOutboxState } from "../outbox/queue";
import { outbox } from "../store/userData";

/** The outbox's steps in order, as `{id, key, data, held, refusal}`, but for any that a form awaits. */
export function useSteps() {
  const records = outbox.useAll();
  const watched = useOutboxState((state) => state.watched);
  return listSteps(records).filter(({ id }) => !watched.includes(id));
}

/** The latest step with this key that the server has not taken, if there is one. */
export const useStep = (key) => useSteps().findLast((step) => step.key === key);
