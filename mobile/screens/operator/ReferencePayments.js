import { useState } from "react";
import { useTranslation } from "react-i18next";

import { referencesUrl } from "../../api/payments";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import EmptyState from "../../components/feedback/EmptyState";
import ResourceState from "../../components/pages/ResourceState";
import SummaryRows from "../../components/display/SummaryRows";
import { useOnline } from "../../hooks/useOnline";
import { useResource } from "../../hooks/useResource";
import PaymentRow from "../payments/track/PaymentRow";
import FreeReferenceSheet from "./FreeReferenceSheet";

/** The payments that hold a reference: at most one for each method. */
export default function ReferencePayments({ reference }) {
  const { t } = useTranslation();
  const online = useOnline();
  const resource = useResource(referencesUrl(reference));
  const [freeing, setFreeing] = useState(null);
  const payments = resource.data?.items;

  return (
    <>
      <ResourceState resource={resource} />
      {payments?.length === 0 && (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t("operator.reference.unclaimed")}
          message={reference}
        />
      )}
      {payments?.map((payment) => (
        <Card key={payment.id}>
          <PaymentRow payment={payment} title={payment.displayName} />
          <SummaryRows
            rows={[
              { label: t("payments.field.reference"), value: payment.reference },
              {
                label: t("operator.reference.towards"),
                value: payment.groupTitle ?? t("notices.shopOrder"),
              },
            ]}
          />
          <Button
            compact
            variant="secondary"
            label={t("operator.reference.free")}
            disabled={!online}
            onPress={() => setFreeing(payment)}
          />
        </Card>
      ))}
      {freeing && <FreeReferenceSheet payment={freeing} onClose={() => setFreeing(null)} />}
    </>
  );
}
