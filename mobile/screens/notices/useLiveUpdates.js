import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { PushChannel } from "../../api/PushChannel";
import { updateMe } from "../../api/users";
import { announceNotices } from "./announce";
import { useSession } from "../../store/session";
import { useSettings } from "../../store/settings";
import { refreshVisible } from "../../store/visible";
import { useNoticeChoice } from "./useNoticeChoice";
import { useOnline } from "../../hooks/useOnline";

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription?.remove();
}

const inForeground = () => AppState.currentState !== "background";

/**
 * Keeps the visible screen current: on a notice, on return to the app, on reconnecting and, since
 * not every change has a notice, after each quiet wait for one.
 */
export function useLiveUpdates() {
  const online = useOnline();
  const active = useSyncExternalStore(onAppStateChange, inForeground);
  const { on } = useNoticeChoice();
  const interrupted = useRef(false);

  const receive = useEffectEvent(({ notices, catchingUp }) => {
    if (on) announceNotices(notices);
    if (!catchingUp || notices.length > 0) refreshVisible();
  });

  useEffect(() => {
    if (!online || !active) {
      interrupted.current = true;
      return;
    }
    if (interrupted.current) refreshVisible();
    return PushChannel.onMessage((message) => receive(message));
  }, [online, active]);

  // The choice is made on the phone, even offline. The server is told whenever it can be.
  useEffect(() => {
    const { user } = useSession.getState();
    if (!online || !user || on === Boolean(user.pushToken)) return;
    (on ? PushChannel.register(user.id) : PushChannel.unregister()).catch(() => {});
  }, [online, on]);

  // Messages to a closed app are written in the language that it was last used in.
  const language = useSettings((settings) => settings.language);
  useEffect(() => {
    if (online && language !== useSession.getState().user?.language)
      updateMe({ language }).catch(() => {});
  }, [online, language]);
}
