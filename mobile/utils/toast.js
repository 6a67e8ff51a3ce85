import Toast from "react-native-toast-message";

export function showToast(title, { type = "success", message, onPress, duration = 2500 } = {}) {
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: duration,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
