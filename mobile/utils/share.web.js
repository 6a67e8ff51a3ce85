import { setStringAsync } from "expo-clipboard";

import { i18n } from "../locales";
import { showToast } from "./toast";

async function copy(message) {
  if (await setStringAsync(message)) showToast(i18n.t("common.copiedToShare"));
  else showToast(i18n.t("common.shareFailed"), { type: "error" });
}

/** A phone's browser has a share sheet. Elsewhere, or if it refuses, the text is copied. */
export async function shareText(message) {
  if (!navigator.share || !matchMedia("(pointer: coarse)").matches) return copy(message);
  await navigator
    .share({ text: message })
    .catch((error) => error.name === "AbortError" || copy(message));
}
