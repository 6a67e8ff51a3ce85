import { useEffect } from "react";

import { saveCopies, savedStatus } from "../api/offline";
import { useOnline } from "./useOnline";

const MOST_ITEMS = 10;
// Long enough for the open screen to have the connection to itself.
const DELAY_MS = 1000;

/**
 * Saves the screens behind the first groups or orders of a list, so that they open offline without
 * having been visited. Each of `copiesOf(item)` is fetched once for each status.
 */
export function useOfflineCopies(items, copiesOf) {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const outdated = (item) =>
      copiesOf(item).filter((address) => savedStatus(address) !== item.status);
    const timer = setTimeout(
      () => saveCopies(items.slice(0, MOST_ITEMS).flatMap(outdated)),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [online, items, copiesOf]);
}
