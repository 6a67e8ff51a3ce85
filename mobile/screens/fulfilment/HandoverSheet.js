import { amountToPay, deliveryFeeFor, handoverSchema, isNamed } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { fulfilmentUrl } from "../../api/fulfilment";
import Button from "../../components/buttons/Button";
import CopyRow from "../../components/buttons/CopyRow";
import Banner from "../../components/feedback/Banner";
import Checkbox from "../../components/fields/Checkbox";
import CodeField from "../../components/fields/CodeField";
import FormChoice from "../../components/fields/FormChoice";
import FormField from "../../components/fields/FormField";
import Row from "../../components/layout/Row";
import ActionSheet from "../../components/sheets/ActionSheet";
import { useOnline } from "../../hooks/useOnline";
import { usePermissions } from "../../hooks/usePermissions";
import { useResource } from "../../hooks/useResource";
import { useStep } from "../../hooks/useStep";
import { useFormat } from "../../utils/format";
import MissedSheet from "./MissedSheet";
import { handoverKey, handoverStep, stepData } from "./steps";
import { debtText, heapText } from "./words";

/**
 * Hands a share over, against its code or by the collector's name, or leads to marking it missed.
 * `onLeave(screen)` closes it for another screen about the member.
 */
export default function HandoverSheet({ roster: { group, members }, member, onLeave, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { can } = usePermissions(group);
  const [missing, setMissing] = useState(false);
  const refused = Boolean(useStep(handoverKey(member.id))?.refusal);
  // The user's own code is on this very phone.
  const own = useResource(can("seeCode", member) ? fulfilmentUrl(member.id) : null).data;
  if (missing) return <MissedSheet group={group} member={member} onClose={onClose} />;

  const name = member.displayName;
  const { status, phone } = member.fulfilment ?? {};
  const feeCents = deliveryFeeFor(group, member.collection);
  const debt = debtText(member, t, format);
  const isFirst = !members.some(({ fulfilment }) => fulfilment?.status === "handed_over");
  const link = (label, onPress, more) => (
    <Button compact variant="quiet" label={label} onPress={onPress} {...more} />
  );

  const fields = (form) => (
    <>
      {refused && <Banner tone="error" message={t("fulfilment.handover.refused")} />}
      {form.values.byName ? (
        <FormField
          form={form}
          name="collectedBy"
          label={t("fulfilment.handover.collector")}
          hint={isNamed(member) ? undefined : t("fulfilment.handover.collectorHint", { name })}
          autoCapitalize="words"
        />
      ) : (
        <FormField
          form={form}
          name="code"
          as={CodeField}
          label={t("fulfilment.handover.code")}
          hint={t(online ? "fulfilment.handover.codeHint" : "fulfilment.handover.checkedLater")}
          autoComplete="off"
        />
      )}
      <Row between wrap gap={0}>
        {!isNamed(member) &&
          link(t(`fulfilment.handover.${form.values.byName ? "useCode" : "useName"}`), () =>
            form.update({ byName: !form.values.byName, code: "", collectedBy: "" }),
          )}
        {online &&
          isNamed(member) &&
          link(t("fulfilment.handover.booking"), () => onLeave("Fulfilment"))}
        {link(
          t(status === "missed" ? "fulfilment.missing.undo" : "fulfilment.missing.didNotCome"),
          () => setMissing(true),
          { variant: "dangerQuiet", disabled: form.busy },
        )}
      </Row>
      {feeCents > 0 && (
        <FormChoice
          form={form}
          name="asPickup"
          as={Checkbox}
          label={t("fulfilment.pickup.inPerson")}
          hint={t("fulfilment.pickup.feeBack", { amount: format.birr(feeCents) })}
        />
      )}
      {debt !== "" && (
        <Banner title={debt} message={t("fulfilment.handover.stillOwed")}>
          {online &&
            link(
              t(`fulfilment.handover.${amountToPay(member) > 0 ? "record" : "check"}`),
              () => onLeave("MemberPayments"),
              { variant: "secondary" },
            )}
        </Banner>
      )}
      {phone && <CopyRow spaced label={t("fulfilment.phone")} value={phone} />}
    </>
  );

  return (
    <ActionSheet
      title={name}
      message={[heapText(member, t, format), isFirst && t("fulfilment.handover.locksWeights")]
        .filter(Boolean)
        .join("\n")}
      confirmLabel={t("fulfilment.handover.confirm")}
      onClose={onClose}
      form={{
        offline: true,
        initial: {
          byName: isNamed(member) || refused,
          code: own?.confirmationCode ?? "",
          collectedBy: isNamed(member) ? name : "",
          asPickup: false,
        },
        toInput: ({ byName, code, collectedBy, asPickup }) => ({
          ...(byName ? { collectedBy } : { code }),
          ...(asPickup && { asPickup }),
        }),
        schema: handoverSchema,
        submit: (input) => handoverStep(stepData(group, member, input)),
        success: t("fulfilment.handover.done", { name }),
      }}
    >
      {fields}
    </ActionSheet>
  );
}
