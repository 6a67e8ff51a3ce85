import { useEffect, useState } from "react";

import Screen from "../components/pages/Screen";
import { reloadIfOutdated } from "../utils/installation";
import { loadCode } from "../utils/loadCode";

const prefetchers = [];

/**
 * A screen whose code loads on first use. Unlike React.lazy, a failed load can be tried again,
 * which a patchy connection needs.
 */
export function lazyScreen(load) {
  let loaded = null;
  const fetchCode = async () => {
    loaded ??= await loadCode(load);
    return loaded;
  };
  prefetchers.push(fetchCode);

  return function LazyScreen(props) {
    const [state, setState] = useState({ module: loaded });
    const waiting = !state.module && !state.error;

    useEffect(() => {
      if (!waiting) return;
      fetchCode().then(
        (module) => setState({ module }),
        (error) => {
          const unreachable = error.name === "AsyncRequireError";
          if (unreachable) reloadIfOutdated();
          else console.error(error);
          setState({ error: { code: unreachable ? "network" : "unexpected" } });
        },
      );
    }, [waiting]);

    if (state.module) return <state.module.default {...props} />;
    return <Screen resource={{ error: state.error, refresh: () => setState({}) }} />;
  };
}

/** Loads every screen's code, one at a time, so that each opens at once and also offline. */
export async function prefetchScreens() {
  for (const fetchCode of prefetchers) await fetchCode().catch(() => {});
}
