import { useState } from "react";
import { StyleSheet } from "react-native";

import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import CopyRow from "../../../components/buttons/CopyRow";
import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import Row from "../../../components/layout/Row";
import { useOnline } from "../../../hooks/useOnline";
import { shareText } from "../../../utils/share";
import BillCard from "./BillCard";
import { canRelease, needsReminder } from "../manage/ledger";
import LedgerRow from "../manage/LedgerRow";
import OpenSheet from "../manage/OpenSheet";
import RecordCashButton from "./RecordCashButton";
import { reminderText } from "./reminder";
import { accountRows } from "../manage/rows";
import { useGroupLedger } from "../manage/useGroupLedger";
import { useWords } from "../manage/useWords";

export default function MemberPaymentsScreen({ route, navigation }) {
  const { groupId, membershipId } = route.params;
  const words = useWords();
  const { t } = words;
  const online = useOnline();
  const resource = useGroupLedger(groupId);
  const [sheet, setSheet] = useState(null);
  const book = resource.data;
  const member = book?.accounts.find(({ id }) => id === membershipId);

  const actions = () => (
    <Row wrap>
      {member.isOrganizer ? (
        <Button
          compact
          variant="light"
          label={t("ledger.member.pay")}
          disabled={!online}
          onPress={() => navigation.navigate("Pay", { membershipId })}
          style={styles.action}
        />
      ) : (
        <RecordCashButton
          account={member}
          variant="light"
          onOpen={setSheet}
          style={styles.action}
        />
      )}
      {needsReminder(member) && (
        <Button
          compact
          variant="light"
          icon="paper-plane-outline"
          label={t("ledger.remind.action")}
          onPress={() => shareText(reminderText(words, book.group, [member]))}
          style={styles.action}
        />
      )}
    </Row>
  );

  const above = () => (
    <>
      {member.leftAt ? (
        <Banner
          tone="neutral"
          title={t(`ledger.refund.cause.${member.releaseReason ? "released" : "withdrew"}`)}
          message={member.releaseReason}
        />
      ) : null}
      <BillCard account={member}>{member.remainingCents > 0 && actions()}</BillCard>
      {member.phone && !member.isOrganizer ? (
        <Card>
          <CopyRow spaced label={t("ledger.member.phone")} value={member.phone} />
        </Card>
      ) : null}
    </>
  );

  const release = () =>
    canRelease(member, book.group) && (
      <Button
        variant="dangerQuiet"
        icon="person-remove-outline"
        label={t("members.release.open")}
        disabled={!online}
        onPress={() => setSheet({ kind: "release", account: member })}
      />
    );

  return (
    <>
      <ListScreen
        list={resource}
        title={member?.displayName}
        items={member ? accountRows(t, book, member) : []}
        keyOf={(row) => row.key}
        renderItem={(row) => <LedgerRow book={book} row={row} onOpen={setSheet} />}
        above={member && above}
        below={member && release}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(member ? "ledger.member.noPayments" : "ledger.member.unknown")}
          />
        }
      />
      <OpenSheet book={book} sheet={sheet} onChange={setSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
