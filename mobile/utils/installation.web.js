// Absent from a page that is served over plain HTTP.
const { serviceWorker, storage } = navigator;

let outdated = false;

/** Saves the app's files, so that it opens with no connection. A failure waits for the next call. */
export function install() {
  if (__DEV__) return;
  serviceWorker?.register("/sw.js").catch(() => {});
  // Otherwise a browser that is short of space may delete drafts and unsent steps.
  storage?.persist();
}

/** A newer release deletes this one's files, so code that is yet to load needs a fresh page. */
export function reloadIfOutdated() {
  if (outdated) location.reload();
}

/**
 * Looks for a newer release whenever the app is shown, and moves to it when the app is put away
 * while `isAtRest()`, so that nothing in hand is lost. Returns the function that stops it.
 */
export function watchUpdates(isAtRest) {
  if (!serviceWorker) return;
  let installed = Boolean(serviceWorker.controller);

  function onNewWorker() {
    outdated = installed;
    installed = true;
  }
  function onVisibility() {
    if (document.hidden) return isAtRest() && reloadIfOutdated();
    serviceWorker
      .getRegistration()
      .then((registration) => registration?.update())
      .catch(() => {});
  }

  serviceWorker.addEventListener("controllerchange", onNewWorker);
  document.addEventListener("visibilitychange", onVisibility);
  return () => {
    serviceWorker.removeEventListener("controllerchange", onNewWorker);
    document.removeEventListener("visibilitychange", onVisibility);
  };
}
