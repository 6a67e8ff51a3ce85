/** Runs `load`, which is an `import()`. A phone's bundle already holds all that it needs. */
export const loadCode = (load) => load();
