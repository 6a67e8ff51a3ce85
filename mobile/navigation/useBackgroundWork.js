import { useEffect } from "react";

import { keepCopiesCurrent } from "../api/copies";
import { startOutbox } from "../outbox/sender";
import { watchLostRequests } from "../store/lostRequests";
import { adoptOlderPhotos } from "../store/receipts";
import { STEP_KINDS } from "./stepKinds";

/** What goes on whichever screen is open, for as long as someone is signed in. */
export function useBackgroundWork() {
  useEffect(() => {
    adoptOlderPhotos();
    const stops = [startOutbox(STEP_KINDS), watchLostRequests(), keepCopiesCurrent()];
    return () => stops.forEach((stop) => stop());
  }, []);
}
