// A phone's system installs and updates the app. A browser needs installation.web.js.

export const install = () => {};

export const watchUpdates = () => {};

export const reloadIfOutdated = () => {};
