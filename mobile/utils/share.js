import { Share } from "react-native";

import { i18n } from "../locales";
import { showToast } from "./toast";

/** Opens the phone's share sheet. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch {
    showToast(i18n.t("common.shareFailed"), { type: "error" });
  }
}
