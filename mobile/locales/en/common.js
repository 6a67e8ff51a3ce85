export default {
  appName: "Kircha",
  tabs: { home: "Home", shop: "Shop", orders: "Orders", profile: "Profile" },
  offline: "Offline — showing saved data",
  needsConnection: "You can do this once you are back online.",
  notSaved: "This is not saved on your phone yet. It will load when you are back online.",
  stale: "Could not update. Showing saved data.",
  loadMore: "Show more",
  reason: "Reason",
  commonReasons: "Common reasons",
  language: "Language",
  copiedToShare: "Copied. Paste it where you want to share it.",
  shareFailed: "This could not be shared.",
};
