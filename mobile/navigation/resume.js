// A cheap phone ends the app while its owner is in the bank's app, the camera or their messages.
// For half an hour, the next start carries on where they were.
import { AppState, Linking } from "react-native";

import { forgetLinks, keepLinks, readLinks } from "../store/keptLinks";
import { holdLink, waitingLink } from "../store/link";
import { choices } from "../store/userData";
import { navigationRef } from "./navigationRef";

const RESUME_MS = 30 * 60_000;
const PLACE = "place";
// The `start_url` of public/manifest.json.
const FROM_HOME_SCREEN = "?from=home-screen";

let launchedBy = null;
let resumed;

const recent = (record) => (record && Date.now() - record.at < RESUME_MS ? record : null);

function rememberPlace() {
  const at = Date.now();
  const state = navigationRef.isReady() && navigationRef.getRootState();
  // A share's token must not lie in plain storage.
  const holdsToken = state && state.routes.some(({ params }) => params?.token);
  if (holdsToken) return;
  keepLinks({ at, launchedBy, waiting: waitingLink() });
  if (state) choices.set(PLACE, { at, state });
}

function forgetPlace() {
  forgetLinks();
  choices.remove(PLACE);
}

/** Decides what this start opens: a new link, or else where the user was. Needs the user's data. */
export async function findPlace() {
  const [link, saved] = await Promise.all([Linking.getInitialURL(), readLinks()]);
  const kept = recent(saved);
  launchedBy = link;
  // Android hands an app that it brings back the link that first launched it.
  const isNew = link && link !== kept?.launchedBy && !link.endsWith(FROM_HOME_SCREEN);
  if (!waitingLink()) holdLink(isNew ? link : (kept?.waiting ?? null));
  resumed = waitingLink() ? undefined : recent(choices.get(PLACE))?.state;
  forgetPlace();
}

/** The navigation state that this start returns to, if any. */
export const resumedState = () => resumed;

/** Once the navigator is up, a later sign-in must not return to the same place. */
export function placeReached() {
  resumed = undefined;
  holdLink(null);
}

/** Returns the function that stops it. */
export function watchPlace() {
  let away = false;
  const subscriptions = [
    AppState.addEventListener("change", (state) => {
      if (state === "background") rememberPlace();
      // A start is also announced as "active", perhaps before it has read the place.
      if (state === "active" && away) forgetPlace();
      away ||= state === "background";
    }),
    // The signed-in navigator listens for itself.
    Linking.addEventListener("url", ({ url }) => navigationRef.isReady() || holdLink(url)),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
