import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import CopyRow from "../../../components/buttons/CopyRow";
import EmptyState from "../../../components/feedback/EmptyState";
import ListRow from "../../../components/layout/ListRow";
import ListScreen from "../../../components/pages/ListScreen";
import StatusPill from "../../../components/display/StatusPill";
import Row from "../../../components/layout/Row";
import { useOnline } from "../../../hooks/useOnline";
import { useUser } from "../../../hooks/useUser";
import { useFormat } from "../../../utils/format";
import { shareText } from "../../../utils/share";
import BillCard from "./BillCard";
import { needsReminder } from "../manage/ledger";
import LedgerRow from "../manage/LedgerRow";
import OpenSheet from "../manage/OpenSheet";
import RecordButton from "./RecordButton";
import { reminderText } from "./reminder";
import { billRows } from "../manage/rows";
import { useGroupLedger } from "../manage/useGroupLedger";

export default function MemberPaymentsScreen({ route, navigation }) {
  const { groupId, membershipId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const resource = useGroupLedger(groupId);
  const [sheet, setSheet] = useState(null);
  const ledger = resource.data;
  const member = ledger?.bills.find(({ id }) => id === membershipId);

  const user = useUser();
  const isOwn = member?.userId === user.id;

  const actions = () => (
    <Row wrap>
      {isOwn ? (
        <Button
          compact
          variant="light"
          label={t("ledger.member.pay")}
          disabled={!online}
          onPress={() => navigation.navigate("Pay", { membershipId })}
          style={styles.action}
        />
      ) : (
        <RecordButton bill={member} variant="light" onOpen={setSheet} style={styles.action} />
      )}
      {needsReminder(member, user) && (
        <Button
          compact
          variant="light"
          icon="paper-plane-outline"
          label={t("ledger.remind.action")}
          onPress={() => shareText(reminderText({ t, format }, ledger.group, [member]))}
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
      {member.isNamed && <StatusPill icon="person-outline" label={t("members.named")} />}
      <BillCard bill={member}>{member.remainingCents > 0 && actions()}</BillCard>
      {member.phone && !isOwn ? (
        <Card>
          <CopyRow spaced label={t("ledger.member.phone")} value={member.phone} />
        </Card>
      ) : null}
    </>
  );

  const share = () => (
    <Card>
      <ListRow
        icon="person-outline"
        title={t("ledger.member.manage")}
        onPress={() => navigation.navigate("Member", { groupId, membershipId })}
      />
    </Card>
  );

  return (
    <>
      <ListScreen
        list={resource}
        title={member?.displayName}
        items={member ? billRows(t, ledger, member) : []}
        keyOf={(row) => row.key}
        renderItem={(row) => <LedgerRow ledger={ledger} row={row} onOpen={setSheet} />}
        above={member && above}
        below={member && share}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(member ? "ledger.member.noPayments" : "ledger.member.unknown")}
          />
        }
      />
      <OpenSheet ledger={ledger} sheet={sheet} onChange={setSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
