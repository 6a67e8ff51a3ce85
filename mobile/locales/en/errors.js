import { ERROR_TEXT } from "@kircha/rules";

export default {
  ...ERROR_TEXT,
  keystore: "This phone could not read your sign-in just now. Try again, or restart the phone.",
  network: "The server could not be reached. Check your connection and try again.",
  timeout: "The server did not answer in time. Try again.",
  slow: "The server is taking a long time to answer.",
  unexpected: "Something went wrong. Try again.",
};
