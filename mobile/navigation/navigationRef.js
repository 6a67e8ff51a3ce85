import { createNavigationContainerRef } from "@react-navigation/native";

/** The signed-in navigator, for toasts and whatever else lives outside a screen. */
export const navigationRef = createNavigationContainerRef();
