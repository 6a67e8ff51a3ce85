const refreshers = new Set();

/** Registers data that is on screen now. Returns the function that unregisters it. */
export function whileVisible(refresh) {
  refreshers.add(refresh);
  return () => refreshers.delete(refresh);
}

/** Reloads what is on screen. Hidden screens reload when they are next shown. */
export const refreshVisible = () => Promise.all([...refreshers].map((refresh) => refresh()));
