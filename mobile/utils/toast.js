import Toast from "react-native-toast-message";

let latest = null;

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
  Toast.show(toast);
}

/** For a host as it opens. Returns what it calls as it closes, to pass its toast to the next host. */
export function carryToast() {
  const earlier = latest;
  return () => {
    if (!latest || latest === earlier) return;
    Toast.show({ ...latest.toast, visibilityTime: Math.max(latest.endsAt - Date.now(), 1) });
  };
}
