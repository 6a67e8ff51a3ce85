import { hide, preventAutoHideAsync } from "expo-splash-screen";

preventAutoHideAsync();

export const hideLaunchScreen = hide;

/** The invitation that came with the page. A phone has no page. */
export const launchInvitation = null;
