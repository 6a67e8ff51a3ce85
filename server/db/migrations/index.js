import { firstRelease } from "./001-first-release.js";
import { holders } from "./002-holders.js";
import { signIn } from "./003-sign-in.js";
import { groupDay } from "./004-group-day.js";
import { moves } from "./005-moves.js";
import { messageKeys } from "./006-message-keys.js";
import { cutSheets } from "./007-cut-sheets/index.js";
import { bookings } from "./008-bookings.js";
import { notices } from "./009-notices.js";
import { requests } from "./010-requests.js";
import { earlierHolders } from "./011-earlier-holders.js";

/** In order. Each is `(db, columnTypes)` and runs in a transaction. A released one never changes. */
export const MIGRATIONS = {
  "001-first-release": firstRelease,
  "002-holders": holders,
  "003-sign-in": signIn,
  "004-group-day": groupDay,
  "005-moves": moves,
  "006-message-keys": messageKeys,
  "007-cut-sheets": cutSheets,
  "008-bookings": bookings,
  "009-notices": notices,
  "010-requests": requests,
  "011-earlier-holders": earlierHolders,
};
