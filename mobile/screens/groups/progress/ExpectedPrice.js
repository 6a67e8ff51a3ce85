import { editGroupSchema, expectedTopUp, readBirr, sharePrice } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { editGroup } from "../../../api/groups";
import AmountField from "../../../components/fields/AmountField";
import FormField from "../../../components/fields/FormField";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import ActionSheet from "../../../components/sheets/ActionSheet";
import { useFormat } from "../../../utils/format";
import { birrText } from "./figures";

/** The way to ask members for more before buying. An empty price withdraws the request. */
export default function ExpectedPrice({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const say = (key, cents = 0) => t(`ledger.expected.${key}`, { amount: format.birr(cents) });
  const topUpAt = (expectedPriceCents) => expectedTopUp({ ...group, expectedPriceCents });
  const effectOf = (price) => say("perShare", sharePrice(topUpAt(price), group.shareCount));
  const shareMoneyCents = group.shareCount * group.sharePriceCents;
  const asked = expectedTopUp(group) > 0;
  const readPrice = (text) => (asked && text.trim() === "" ? { value: null } : readBirr(text));

  function hint({ expectedPriceCents: typed }) {
    const { value } = readPrice(typed);
    if (value === null) return say("withdraws");
    return topUpAt(value) > 0 ? effectOf(value) : undefined;
  }

  return (
    <Card>
      <ListRow
        icon="pricetag-outline"
        tone={asked ? "warning" : "neutral"}
        title={asked ? say("set", group.expectedPriceCents) : say("open")}
        subtitle={asked ? effectOf(group.expectedPriceCents) : say("openHint")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ActionSheet
          title={say("open")}
          message={say(asked ? "change" : "effect", shareMoneyCents)}
          confirmLabel={say("action")}
          onClose={() => setOpen(false)}
          form={{
            draft: `expected-price:${group.id}`,
            initial: { expectedPriceCents: asked ? birrText(group.expectedPriceCents) : "" },
            read: { expectedPriceCents: readPrice },
            schema: editGroupSchema,
            check: ({ expectedPriceCents: price }) => ({
              expectedPriceCents: price && topUpAt(price) === 0 && say("tooLow", shareMoneyCents),
            }),
            submit: (input) => editGroup(group.id, input),
            success: say("done"),
          }}
        >
          {(form) => (
            <FormField
              form={form}
              name="expectedPriceCents"
              as={AmountField}
              label={say("field")}
              hint={hint(form.values)}
            />
          )}
        </ActionSheet>
      )}
    </Card>
  );
}
