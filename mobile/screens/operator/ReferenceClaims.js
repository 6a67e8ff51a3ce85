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

/** The claims that hold a reference: at most one for each method. */
export default function ReferenceClaims({ reference }) {
  const { t } = useTranslation();
  const online = useOnline();
  const resource = useResource(referencesUrl(reference));
  const [freeing, setFreeing] = useState(null);
  const claims = resource.data?.items;

  return (
    <>
      <ResourceState resource={resource} />
      {claims?.length === 0 && (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t("operator.reference.unclaimed")}
          message={reference}
        />
      )}
      {claims?.map((claim) => (
        <Card key={claim.id}>
          <PaymentRow payment={claim} title={claim.displayName} />
          <SummaryRows
            rows={[
              { label: t("payments.field.reference"), value: claim.reference },
              {
                label: t("operator.reference.towards"),
                value: claim.groupTitle ?? t("notices.shopOrder"),
              },
            ]}
          />
          <Button
            compact
            variant="secondary"
            label={t("operator.reference.free")}
            disabled={!online}
            onPress={() => setFreeing(claim)}
          />
        </Card>
      ))}
      {freeing && <FreeReferenceSheet claim={freeing} onClose={() => setFreeing(null)} />}
    </>
  );
}
