import { matchesSearch } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Field from "../../../components/fields/Field";
import OptionList from "../../../components/fields/OptionList";
import BottomSheet from "../../../components/sheets/BottomSheet";
import { useFormat } from "../../../utils/format";

// The best guesses are drawn, and the rest are found by name.
const SHOWN = 12;

/** Whose a transfer is, from a list with the best guess first. */
export default function MemberSheet({ ledger, transfer, value, onChoose, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState("");
  const bills = [...new Set(transfer.choices.map(ledger.billOf))];

  const standing = ({ remainingCents, pendingCents, phone, leftAt }) =>
    [
      remainingCents > 0
        ? t("match.owes", { amount: format.birr(remainingCents) })
        : t(leftAt ? "ledger.standing.left" : "ledger.figures.nothingOwed"),
      pendingCents > 0 && t("ledger.member.pending", { amount: format.birr(pendingCents) }),
      phone,
    ].filter(Boolean);
  const options = bills
    .filter(({ displayName }) => matchesSearch(displayName, search))
    .slice(0, SHOWN)
    .map((bill) => ({
      value: bill.id,
      label: bill.displayName,
      subtitle: standing(bill).join(" · "),
    }));
  const title = t("match.whose", { amount: format.birr(transfer.amountCents) });

  return (
    <BottomSheet visible title={title} onClose={onClose}>
      {bills.length > SHOWN && (
        <Field
          icon="search"
          label={t("match.search", { count: bills.length })}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      )}
      <OptionList label={title} options={options} value={value} onChoose={onChoose} />
    </BottomSheet>
  );
}
