import { StyleSheet } from "react-native";

import Section from "../../../components/layout/Section";
import { space } from "../../../theme";
import PendingCard from "../decide/PendingCard";
import DecidedCard from "../decide/DecidedCard";
import MoveCard from "../refund/MoveCard";
import RefundDueCard from "../refund/RefundDueCard";
import RefundMadeCard from "../refund/RefundMadeCard";

/** Draws one of the rows that rows.js makes. `named` titles a record with its payer's name. */
export default function LedgerRow({ ledger, row, named, onOpen }) {
  const { kind, item } = row;
  if (kind === "heading") {
    return <Section title={row.title} subtitle={row.subtitle} style={styles.heading} />;
  }
  if (kind === "pending") return <PendingCard ledger={ledger} payment={item} onOpen={onOpen} />;
  if (kind === "refundDue") return <RefundDueCard ledger={ledger} bill={item} onOpen={onOpen} />;
  if (kind === "move") return <MoveCard move={item} onOpen={onOpen} />;
  const title = named || item.formerHolder ? ledger.nameOn(item) : undefined;
  if (kind === "refund") return <RefundMadeCard refund={item} title={title} onOpen={onOpen} />;
  return <DecidedCard ledger={ledger} payment={item} title={title} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
});
