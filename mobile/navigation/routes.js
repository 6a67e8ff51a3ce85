import fulfilment from "../screens/fulfilment/routes";
import groups from "../screens/groups/routes";
import members from "../screens/members/routes";
import notices from "../screens/notices/routes";
import operator from "../screens/operator/routes";
import outbox from "../screens/outbox/routes";
import payments from "../screens/payments/routes";
import portions from "../screens/portions/routes";
import profile from "../screens/profile/routes";
import shop from "../screens/shop/routes";

/** The stack's screens: `{name, path (under /app/), title (a text key), load, screens?}`. */
export const ROUTES = [
  ...groups,
  ...payments,
  ...portions,
  ...fulfilment,
  ...members,
  ...notices,
  ...outbox,
  ...shop,
  ...profile,
  ...operator,
];
