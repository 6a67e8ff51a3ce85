import { useTranslation } from "react-i18next";

import SummaryRows from "../../../components/display/SummaryRows";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import { useFormat } from "../../../utils/format";
import { settlementRows } from "../../payments/statement/settlementRows";
import { closingDateLines } from "../closing";
import MeetingLines from "../MeetingLines";

export default function GroupFacts({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { settlement, deliveryFeeCents, acceptedMethods } = group;
  const fact = (key, value) => ({ label: t(`groups.${key}`), value });

  return (
    <Card>
      <MeetingLines group={group} callable />
      <Divider />
      <SummaryRows
        rows={[
          fact("organizer", group.organizerName),
          fact("detail.payee", group.receivingAccountName),
          fact("detail.payBy", acceptedMethods.map((id) => t(`payments.method.${id}`)).join(" · ")),
          deliveryFeeCents > 0 && fact("form.deliveryFee", format.birr(deliveryFeeCents)),
          fact("form.closing", closingDateLines(group, format)),
          group.listed === false && fact("detail.foundBy", t("groups.listing.link")),
        ]}
      />
      {settlement && (
        <>
          <Divider />
          <SummaryRows rows={settlementRows(settlement, t, format)} />
        </>
      )}
    </Card>
  );
}
