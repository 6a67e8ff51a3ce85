import { useMemo } from "react";

import { groupPaymentsUrl } from "../../../api/payments";
import { usePagedList } from "../../../hooks/usePagedList";
import { openLedger } from "./ledger";

/**
 * A group's ledger as a resource. Searching and matching need every payment, so the rare group that
 * has more than one page loads the rest at once.
 */
export function useGroupLedger(groupId) {
  const list = usePagedList(groupPaymentsUrl(groupId), { whole: true });
  const { data, items } = list;

  const ledger = useMemo(
    () =>
      data &&
      openLedger({
        group: data.group,
        bills: data.members,
        payments: items,
        refunds: data.refunds,
        moves: data.moves,
        countedElsewhere: data.countedElsewhere,
      }),
    [data, items],
  );
  return { ...list, data: ledger };
}
