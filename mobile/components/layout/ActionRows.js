import { Fragment } from "react";

import Card from "./Card";
import Divider from "./Divider";
import ListRow from "./ListRow";

/** A card of ListRows from their props; a falsy entry is left out. */
export default function ActionRows({ rows }) {
  return (
    <Card gap="sm">
      {rows.filter(Boolean).map((row, index) => (
        <Fragment key={row.title}>
          {index > 0 && <Divider />}
          <ListRow {...row} />
        </Fragment>
      ))}
    </Card>
  );
}
