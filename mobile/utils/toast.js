import Toast from "react-native-toast-message";

let latest = null;

// Only hiding stops the last toast's timer at once. It would take down one that is not drawn yet.
function replaceToast(toast) {
  Toast.hide();
  Toast.show(toast);
}

export function showToast(title, { type = "success", message, onPress, duration = 2500 } = {}) {
  const toast = {
    type,
    text1: title,
    text2: message,
    visibilityTime: duration,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
    onHide: () => {
      if (latest?.toast === toast) latest = null;
    },
  };
  latest = { toast, endsAt: Date.now() + duration };
  replaceToast(toast);
}

/** For a host as it opens. Returns what it calls as it closes, to pass its toast to the next host. */
export function carryToast() {
  const earlier = latest;
  return () => {
    if (!latest || latest === earlier) return;
    replaceToast({ ...latest.toast, visibilityTime: Math.max(latest.endsAt - Date.now(), 1) });
  };
}
