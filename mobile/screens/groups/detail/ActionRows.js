import { Fragment } from "react";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import ListRow from "../../../components/ListRow";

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
