import { useTranslation } from "react-i18next";

import ActionRows from "../../../components/layout/ActionRows";
import { plainRow } from "../steps";

export default function MoreRows({ can, act }) {
  const { t } = useTranslation();
  const row = (name) => plainRow(name, act, t);
  return (
    <ActionRows
      rows={[
        row("about"),
        row("agreement"),
        can("seeInside") && row("statement"),
        can("editDetails") && row("edit"),
      ]}
    />
  );
}
