import { useEffect, useEffectEvent, useState } from "react";

import { drafts } from "../../../store/userData";
import { pickPhoto, recoverPhoto } from "../../../utils/receiptPhoto";

// Whose photo the camera was opened for. Android may shut the app down until it returns.
const PICKING = "receipts:picking";

/** `{ pick(source), busy, problem }` for the receipt of `owner`. */
export function usePhotoPicker(owner, onPhoto) {
  const [state, setState] = useState({});

  function take({ photo, problem }) {
    drafts.remove(PICKING);
    setState({ problem });
    if (photo) onPhoto(photo);
  }

  const takeRecovered = useEffectEvent(take);
  useEffect(() => {
    if (drafts.get(PICKING) === owner) recoverPhoto().then((result) => takeRecovered(result));
  }, [owner]);

  async function pick(source) {
    drafts.set(PICKING, owner);
    setState({ busy: true });
    take(await pickPhoto(source));
  }

  return { ...state, pick };
}
