import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";

import { loadPage } from "../api/resources";
import { cache } from "../store/userData";
import { whileVisible } from "../store/visible";
import { useResource } from "./useResource";

const NO_PAGES = [];

function mergeItems(pages) {
  const seen = new Set();
  // A row added between two requests pushes another onto the next page as well.
  return pages
    .flatMap((page) => page.items)
    .filter(({ id }) => id === undefined || (!seen.has(id) && seen.add(id)));
}

/**
 * A list of `{items, nextCursor}` pages. The first is saved; the rest load on demand or, for a
 * `whole` list, all together after the first.
 */
export function usePagedList(address, { whole } = {}) {
  const first = useResource(address);
  const [later, setLater] = useState({ address, pages: NO_PAGES });
  const [more, setMore] = useState({ busy: false, error: null });
  const run = useRef({ address, count: 0, busy: false, serial: 0 });
  const pages = later.address === address ? later.pages : NO_PAGES;
  const nextCursor = (pages.at(-1) ?? first.data)?.nextCursor;

  /** Loads pages after `kept` until there are `count`. The newest call wins. */
  const loadUntil = useCallback(
    async (kept, count) => {
      const serial = run.current.serial + 1;
      run.current = { address, count, busy: true, serial };
      setMore({ busy: true, error: null });
      const loaded = [...kept];
      let error = null;
      try {
        let cursor = (loaded.at(-1) ?? cache.get(address)?.data)?.nextCursor;
        while (cursor && loaded.length < count) {
          loaded.push(await loadPage(address, cursor));
          cursor = loaded.at(-1).nextCursor;
        }
      } catch (failure) {
        error = failure;
      }
      if (serial !== run.current.serial) return;
      run.current.busy = false;
      if (!error) setLater({ address, pages: loaded });
      setMore({ busy: false, error });
    },
    [address],
  );

  // Rows on later pages change too, and dropping them would lose the reader's place.
  const refreshFirst = first.refresh;
  const refreshLater = useCallback(async () => {
    const wanted = () => (run.current.address === address ? run.current.count : 0);
    if (!whole && wanted() === 0) return;
    await refreshFirst();
    if (wanted() > 0 || cache.get(address)?.data.nextCursor)
      await loadUntil(NO_PAGES, whole ? Infinity : wanted());
  }, [address, whole, refreshFirst, loadUntil]);

  useFocusEffect(
    useCallback(() => {
      refreshLater();
      return whileVisible(refreshLater);
    }, [refreshLater]),
  );

  const items = useMemo(
    () => (first.data ? mergeItems([first.data, ...pages]) : NO_PAGES),
    [first.data, pages],
  );

  return {
    ...first,
    items,
    refresh: () => (whole || pages.length ? refreshLater() : refreshFirst()),
    hasMore: Boolean(nextCursor),
    loadingMore: more.busy,
    moreError: more.error,
    loadMore: () =>
      nextCursor && !run.current.busy && loadUntil(pages, whole ? Infinity : pages.length + 1),
  };
}
