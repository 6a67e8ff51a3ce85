import { render } from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../App";
import { answerRequests, settle, USER } from ".";

export const NEVER = () => new Promise(() => {});

export const notices = (items) => ({
  items,
  nextCursor: null,
  marker: "m",
  unreadCount: items.length,
});

/** Starts the whole app, as the system would with `link`. Returns the server. */
export async function launch(link, replies) {
  Linking.getInitialURL.mockResolvedValue(link);
  const server = answerRequests({
    "GET /auth/options": { phone: true, email: false },
    "GET /groups": { items: [], nextCursor: null },
    "GET /notices": notices([]),
    "GET /notices?after=m": NEVER,
    "PATCH /users/me": ({ body }) => ({ ...USER, ...body }),
    ...replies,
  });
  render(<App />);
  await settle();
  return server;
}
