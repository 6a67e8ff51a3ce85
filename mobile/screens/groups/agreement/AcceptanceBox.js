import { useTranslation } from "react-i18next";

import Banner from "../../../components/Banner";
import Card from "../../../components/Card";
import Checkbox from "../../../components/Checkbox";

/** The tick is the hash of the text that was on screen, so a new version unticks the box. */
export const isAccepted = (form, group) =>
  form.values.agreementVersionHash === group.agreementVersionHash;

export default function AcceptanceBox({ form, group }) {
  const { t } = useTranslation();
  const accepted = isAccepted(form, group);
  const outdated = Boolean(form.values.agreementVersionHash) && !accepted;
  return (
    <>
      {outdated && !form.error && <Banner message={t("errors.agreement_changed")} />}
      <Card tone={accepted ? "success" : undefined}>
        <Checkbox
          label={t("groups.agreement.accept")}
          hint={t("groups.agreement.acceptHint")}
          checked={accepted}
          onChange={(ticked) =>
            form.set("agreementVersionHash", ticked ? group.agreementVersionHash : "")
          }
        />
      </Card>
    </>
  );
}
