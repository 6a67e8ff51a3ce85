import { setStringAsync } from "expo-clipboard";

import { i18n } from "../locales";
import { showToast } from "./toast";

/** Many browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message) {
  if (await setStringAsync(message)) showToast(i18n.t("common.copiedToShare"));
  else showToast(i18n.t("common.shareFailed"), { type: "error" });
}
