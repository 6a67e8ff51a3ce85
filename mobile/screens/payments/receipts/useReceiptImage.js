import { useCallback, useEffect, useState } from "react";

import { downloadReceipt } from "../../../api/payments";
import { currentUserId } from "../../../store/session";
import { photoUri } from "../../../utils/receiptPhoto";

const KEPT = 12;
// In memory only. A replaced photo has a new address, so nothing here goes stale.
const downloads = new Map();

function load(url) {
  const key = `${currentUserId()} ${url}`;
  if (!downloads.has(key)) {
    const download = downloadReceipt(url).then(photoUri);
    download.catch(() => downloads.delete(key));
    downloads.set(key, download);
    if (downloads.size > KEPT) downloads.delete(downloads.keys().next().value);
  }
  return downloads.get(key);
}

/** A receipt on the server as `{ uri, error, retry }`. With no `url` nothing is loaded. */
export function useReceiptImage(url) {
  const [result, setResult] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!url) return undefined;
    let wanted = true;
    const report = (outcome) => wanted && setResult({ url, attempt, ...outcome });
    load(url).then(
      (uri) => report({ uri }),
      (error) => report({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [url, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const { uri, error } = result.url === url && result.attempt === attempt ? result : {};
  return { uri, error, retry };
}
