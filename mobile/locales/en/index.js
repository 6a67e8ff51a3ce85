import auth from "./auth";
import common from "./common";
import errors from "./errors";
import fulfilment from "./fulfilment";
import groups from "./groups";
import ledger from "./ledger";
import match from "./match";
import members from "./members";
import notices from "./notices";
import operator from "./operator";
import payments from "./payments";
import portions from "./portions";
import profile from "./profile";
import shop from "./shop";
import ui from "./ui";

export default {
  auth,
  common,
  errors,
  fulfilment,
  groups,
  ledger,
  match,
  members,
  notices,
  operator,
  payments,
  portions,
  profile,
  shop,
  ui,
};
