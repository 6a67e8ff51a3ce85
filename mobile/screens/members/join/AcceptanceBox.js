import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import Card from "../../../components/layout/Card";
import Checkbox from "../../../components/fields/Checkbox";

/** The tick is the hash of the text that was on screen, so a new version unticks the box. */
export const isAccepted = (form, group) =>
  form.values.agreementVersionHash === group.agreementVersionHash;

/** With `forOthers`, the user vouches for named members. */
export default function AcceptanceBox({ form, group, forOthers }) {
  const { t } = useTranslation();
  const accepted = isAccepted(form, group);
  const outdated = Boolean(form.values.agreementVersionHash) && !accepted;
  return (
    <>
      {outdated && !form.error && <Banner message={t("errors.agreement_changed")} />}
      <Card tone={accepted ? "success" : undefined}>
        <Checkbox
          label={t(forOthers ? "members.agreement.heard" : "members.agreement.accept")}
          hint={forOthers ? undefined : t("members.agreement.acceptHint")}
          checked={accepted}
          onChange={(ticked) =>
            form.set("agreementVersionHash", ticked ? group.agreementVersionHash : "")
          }
        />
      </Card>
    </>
  );
}
