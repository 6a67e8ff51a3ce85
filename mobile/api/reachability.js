import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { setOnline } from "../store/connection";
import { API_URL } from "./address";
import { http } from "./http";

const CHECK_TIMEOUT_MS = 8000;
const RECHECK_MS = 3000;

let checking = false;
let recheck;

/**
 * Called when a request got no reply. netinfo would take up to a minute to notice, and one lost
 * reply is not an outage, so the server is asked now and then again until it answers.
 */
export async function checkReachable() {
  if (checking) return;
  checking = true;
  clearTimeout(recheck);
  const online = await http.head("/health", { timeout: CHECK_TIMEOUT_MS }).then(
    ({ status }) => status === 204,
    () => false,
  );
  checking = false;
  setOnline(online);
  if (!online) recheck = setTimeout(checkReachable, RECHECK_MS);
}

/** Follows the phone's connection. Returns the function that stops it. */
export function watchConnection() {
  // Before any other use of netinfo, whose default check calls a third party.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Android also reports its own verdict on the internet, which says nothing of our server.
    if (isConnected && isInternetReachable === false) checkReachable();
    else if (typeof isInternetReachable === "boolean") setOnline(isInternetReachable);
  });
  // On iOS netinfo reports nothing of what happened while the app was away.
  const returns = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    NetInfo.refresh();
    checkReachable();
  });
  return () => {
    unsubscribe();
    returns?.remove();
    clearTimeout(recheck);
  };
}
