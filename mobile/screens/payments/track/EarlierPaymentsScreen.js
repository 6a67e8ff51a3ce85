import { useTranslation } from "react-i18next";

import { earlierPaymentsUrl } from "../../../api/payments";
import Banner from "../../../components/feedback/Banner";
import Screen from "../../../components/pages/Screen";
import { useResource } from "../../../hooks/useResource";
import PaymentRecords from "./PaymentRecords";

/** What someone paid on a share before they passed it on. */
export default function EarlierPaymentsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen resource={useResource(earlierPaymentsUrl(route.params.membershipId))}>
      {(records) => (
        <>
          <Banner
            tone="neutral"
            title={t("payments.earlier.title")}
            message={t(`payments.earlier.${records.contributions.length > 0 ? "kept" : "none"}`)}
          />
          <PaymentRecords bill={{ ...records, passedOnByViewer: true }} />
        </>
      )}
    </Screen>
  );
}
