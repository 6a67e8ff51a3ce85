import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Banner from "../../../components/feedback/Banner";
import ListScreen from "../../../components/pages/ListScreen";
import PendingCard from "../decide/PendingCard";
import LedgerRow from "../manage/LedgerRow";
import OpenSheet from "../manage/OpenSheet";
import { section } from "../manage/rows";
import { useGroupLedger } from "../manage/useGroupLedger";
import ConfirmSure from "./ConfirmSure";
import MatchHeader from "./MatchHeader";
import MemberSheet from "./MemberSheet";
import PasteSheet from "./PasteSheet";
import TransferCard from "./TransferCard";
import { useCounting } from "./useCounting";
import { useInbox } from "./useInbox";

const PART_OF = { sure: "sure", likely: "check", unknown: "check", counted: "counted" };

/** Every transfer and every pending report, each in one part of the list. */
function partsOf(transfers, picks, { pending }) {
  const parts = { sure: [], check: [], missing: [], counted: [], nobody: [] };
  for (const found of transfers) {
    // Once the organizer names someone else, a transfer is no longer confirmed with the rest.
    const isDoubted =
      found.verdict === "sure" && (picks[found.key] ?? found.membershipId) !== found.membershipId;
    const transfer = { ...found, id: `${found.key} ${found.amountCents}` };
    if (isDoubted) transfer.verdict = "likely";
    parts[PART_OF[transfer.verdict] ?? "nobody"].push(transfer);
  }
  const answered = new Set(transfers.map(({ contributionId }) => contributionId));
  parts.missing = pending.filter(({ id, method }) => method !== "cash" && !answered.has(id));
  return parts;
}

export default function MatchMessagesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const resource = useGroupLedger(groupId);
  const ledger = resource.data;
  // Against only some of the payments, money already confirmed could be offered again.
  const inbox = useInbox(groupId, resource.hasMore ? undefined : ledger);
  const { transfers, problem } = inbox;
  const [sheet, setSheet] = useState(null);
  const [byHand, setByHand] = useState(false);
  const [picks, setPicks] = useState({});
  const [picking, setPicking] = useState(null);
  const counting = useCounting(ledger, setSheet);
  const parts = transfers && partsOf(transfers, picks, ledger);
  const desk = { counting, inbox, picks, pick: setPicking, open: setSheet };

  const rows = Object.entries(parts ?? {}).flatMap(([part, items]) =>
    section(part, items, { title: t(`match.part.${part}`, { number: items.length }) }),
  );

  function renderRow(row) {
    if (row.kind === "heading") return <LedgerRow row={row} />;
    if (row.kind === "missing")
      return <PendingCard quiet ledger={ledger} payment={row.item} onOpen={setSheet} />;
    return <TransferCard ledger={ledger} transfer={row.item} desk={desk} />;
  }

  function showPasteSheet(shown) {
    inbox.clearProblem();
    setByHand(shown);
  }

  function mainAction() {
    if (!parts)
      return <Button icon="clipboard-outline" label={t("match.paste")} onPress={inbox.paste} />;
    if (parts.sure.length > 0)
      return <ConfirmSure ledger={ledger} transfers={parts.sure} counting={counting} />;
    return <Button variant="secondary" label={t("ui.done")} onPress={() => navigation.goBack()} />;
  }

  function footer() {
    const open = parts ? [...parts.sure, ...parts.check] : [];
    const refused = open.filter(({ key }) => counting.refusalOf(key)).length;
    return (
      <>
        {refused > 0 && <Banner message={t("match.refused", { count: refused })} />}
        {problem && !byHand && <Banner tone="error" message={t(`match.problem.${problem}`)} />}
        {mainAction()}
        {(!parts || problem) && (
          <Button
            compact
            variant="quiet"
            icon="create-outline"
            label={t("match.byHand")}
            onPress={() => showPasteSheet(true)}
          />
        )}
      </>
    );
  }

  return (
    <>
      <ListScreen
        list={resource}
        items={rows}
        rowsInView={4}
        onlyInView
        keyOf={(row) => row.key}
        renderItem={renderRow}
        above={<MatchHeader parts={parts} inbox={inbox} />}
        footer={footer}
      />
      {byHand && <PasteSheet inbox={inbox} onClose={() => showPasteSheet(false)} />}
      {picking && (
        <MemberSheet
          ledger={ledger}
          transfer={picking}
          value={picks[picking.key] ?? picking.membershipId}
          onChoose={(membershipId) => {
            setPicks({ ...picks, [picking.key]: membershipId });
            setPicking(null);
          }}
          onClose={() => setPicking(null)}
        />
      )}
      <OpenSheet ledger={ledger} sheet={sheet} onChange={setSheet} />
    </>
  );
}
