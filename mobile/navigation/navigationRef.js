import { createNavigationContainerRef } from "@react-navigation/native";

/** The signed-in navigator, for toasts and whatever else lives outside a screen. */
export const navigationRef = createNavigationContainerRef();

/** Whether the user is on one of the tabs, with no screen open over them. */
export const isAtRest = () => navigationRef.isReady() && navigationRef.getRootState().index === 0;
