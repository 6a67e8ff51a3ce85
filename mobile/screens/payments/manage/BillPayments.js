import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Stack from "../../../components/layout/Stack";
import { useUser } from "../../../hooks/useUser";
import BillCard from "../collect/BillCard";
import { openBook } from "./ledger";
import LedgerRow from "./LedgerRow";
import OpenSheet from "./OpenSheet";
import RecordCashButton from "../collect/RecordCashButton";
import { accountRows } from "./rows";

/** One order's balance, payments and refunds, with every action of its confirmer. */
export default function BillPayments({ account, balance = true }) {
  const { t } = useTranslation();
  const user = useUser();
  const [sheet, setSheet] = useState(null);
  const book = useMemo(() => {
    const { group, contributions: payments, refunds } = account;
    return openBook({ group, accounts: [account], payments, refunds });
  }, [account]);

  // A confirmer's own money is reported and then confirmed, so that it is labelled as that.
  const cash = account.remainingCents > 0 && account.userId !== user.id && (
    <RecordCashButton
      account={account}
      variant={balance ? "light" : "secondary"}
      onOpen={setSheet}
    />
  );

  return (
    <Stack>
      {balance ? <BillCard account={account}>{cash}</BillCard> : cash}
      {accountRows(t, book, account).map((row) => (
        <LedgerRow key={row.key} book={book} row={row} onOpen={setSheet} />
      ))}
      <OpenSheet book={book} sheet={sheet} onChange={setSheet} />
    </Stack>
  );
}
