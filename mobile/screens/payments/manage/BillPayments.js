import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Stack from "../../../components/layout/Stack";
import { useUser } from "../../../hooks/useUser";
import BillCard from "../collect/BillCard";
import { openLedger } from "./ledger";
import LedgerRow from "./LedgerRow";
import OpenSheet from "./OpenSheet";
import RecordButton from "../collect/RecordButton";
import { billRows } from "./rows";

/** One order's balance, payments and refunds, with every action of its confirmer. */
export default function BillPayments({ bill }) {
  const { t } = useTranslation();
  const user = useUser();
  const [sheet, setSheet] = useState(null);
  const ledger = useMemo(() => {
    const { group, contributions: payments, refunds } = bill;
    return openLedger({ group, bills: [bill], payments, refunds });
  }, [bill]);

  // A confirmer's own money is reported and then confirmed, so that it is labelled as that.
  const record = bill.remainingCents > 0 && bill.userId !== user.id && (
    <RecordButton bill={bill} variant="light" onOpen={setSheet} />
  );

  const rows = billRows(t, ledger, bill);
  const isWaiting = (row) => row.key === "pending" || row.kind === "pending";
  const draw = (row) => <LedgerRow key={row.key} ledger={ledger} row={row} onOpen={setSheet} />;

  // What waits comes before the button that would record the same money again.
  return (
    <Stack>
      {rows.filter(isWaiting).map(draw)}
      <BillCard bill={bill}>{record}</BillCard>
      {rows.filter((row) => !isWaiting(row)).map(draw)}
      <OpenSheet ledger={ledger} sheet={sheet} onChange={setSheet} />
    </Stack>
  );
}
