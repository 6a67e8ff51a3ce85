import { useState } from "react";
import { StyleSheet } from "react-native";

import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import CopyRow from "../../components/CopyRow";
import EmptyState from "../../components/EmptyState";
import ListScreen from "../../components/ListScreen";
import Row from "../../components/Row";
import { useOnline } from "../../hooks/useOnline";
import { shareText } from "../../utils/share";
import AccountCard from "./AccountCard";
import { canRelease, needsReminder } from "./book";
import BookRow from "./BookRow";
import OpenSheet from "./OpenSheet";
import RecordCashButton from "./RecordCashButton";
import { reminderText } from "./reminder";
import { accountRows } from "./rows";
import { useGroupBook } from "./useGroupBook";
import { useWords } from "./useWords";

export default function MemberPaymentsScreen({ route, navigation }) {
  const { groupId, membershipId } = route.params;
  const words = useWords();
  const { t } = words;
  const online = useOnline();
  const resource = useGroupBook(groupId);
  const [sheet, setSheet] = useState(null);
  const book = resource.data;
  const member = book?.accounts.find(({ id }) => id === membershipId);

  const actions = () => (
    <Row wrap>
      {member.isOrganizer ? (
        <Button
          compact
          variant="light"
          label={t("treasury.member.pay")}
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
          label={t("treasury.remind.action")}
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
          title={t(`treasury.refund.cause.${member.releaseReason ? "released" : "withdrew"}`)}
          message={member.releaseReason}
        />
      ) : null}
      <AccountCard account={member}>{member.remainingCents > 0 && actions()}</AccountCard>
      {member.phone && !member.isOrganizer ? (
        <Card>
          <CopyRow spaced label={t("treasury.member.phone")} value={member.phone} />
        </Card>
      ) : null}
    </>
  );

  const release = () =>
    canRelease(member, book.group) && (
      <Button
        variant="dangerQuiet"
        icon="person-remove-outline"
        label={t("treasury.release.open")}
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
        renderItem={(row) => <BookRow book={book} row={row} onOpen={setSheet} />}
        above={member && above}
        below={member && release}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(member ? "treasury.member.noPayments" : "treasury.member.unknown")}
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
