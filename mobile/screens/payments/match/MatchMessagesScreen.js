import { useState } from "react";
import { useTranslation } from "react-i18next";

import { confirmClaims } from "../../../api/treasury";
import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import { useAction } from "../../../hooks/useAction";
import { errorText } from "../../../utils/errorText";
import { showToast } from "../../../utils/toast";
import ConfirmMatches from "./ConfirmMatches";
import { matchRows, withResult } from "./matching";
import MatchIntro from "./MatchIntro";
import MatchRow from "./MatchRow";
import MatchSummary from "./MatchSummary";
import OpenSheet from "../manage/OpenSheet";
import PasteSheet from "./PasteSheet";
import Remark from "../decide/Remark";
import { useGroupLedger } from "../manage/useGroupLedger";
import { usePastedMessages } from "./usePastedMessages";

export default function MatchMessagesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const resource = useGroupLedger(route.params.groupId);
  const ledger = resource.data;
  // Against only some of the payments, money already confirmed could be offered again.
  const messages = usePastedMessages(resource.hasMore ? undefined : ledger?.payments);
  const { match, problem } = messages;
  const [sheet, setSheet] = useState(null);
  const [byHand, setByHand] = useState(false);
  const [refused, setRefused] = useState([]);

  const confirming = useAction(confirmClaims, {
    onSuccess(results) {
      const count = results.filter(({ confirmed }) => confirmed).length;
      if (count > 0) showToast(t("match.confirmed", { count }));
      setRefused(results.filter(({ confirmed }) => !confirmed));
    },
  });

  function showPasteSheet(shown) {
    if (problem) messages.clearProblem();
    setByHand(shown);
  }

  /** What came of the last bulk confirmation is shown until the next step is taken. */
  const nextStep = (step) => (subject) => {
    setRefused([]);
    confirming.clearError();
    return step(subject);
  };

  const small = (key, icon, onPress) => (
    <Button compact variant="quiet" icon={icon} label={t(`match.${key}`)} onPress={onPress} />
  );
  const pasteByHand = small("byHand", "create-outline", () => showPasteSheet(true));

  const intro = ({ pending }) => (
    <>
      <MatchIntro pendingCount={pending.length} />
      <Banner title={t("match.warning")} message={t("match.warningWhy")} />
    </>
  );

  const review = () => (
    <Stack gap="xs">
      {match.claims.length + match.unclaimed.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t("match.allDone")}
          message={t("match.allDoneHint")}
        />
      ) : (
        <Stack gap="sm">
          <MatchSummary match={match} />
          <Remark tone="warning" text={t("match.warning")} />
        </Stack>
      )}
      <Row between wrap>
        {small("addMore", "add", nextStep(messages.paste))}
        {small("startOver", "refresh", nextStep(messages.clear))}
      </Row>
    </Stack>
  );

  function mainAction() {
    if (!match) {
      return <Button icon="clipboard-outline" label={t("match.paste")} onPress={messages.paste} />;
    }
    const claims = withResult(match, "exact").map(({ id }) => ledger.payment(id));
    if (claims.length > 0)
      return <ConfirmMatches ledger={ledger} claims={claims} action={confirming} />;
    return <Button variant="secondary" label={t("ui.done")} onPress={() => navigation.goBack()} />;
  }

  const refusals = () =>
    refused.map(
      ({ id, error }) => `${ledger.billOf(ledger.payment(id)).displayName}: ${errorText(t, error)}`,
    );

  const footer = () => (
    <>
      {refused.length > 0 && (
        <Banner
          title={t("match.refused", { count: refused.length })}
          message={refusals().slice(0, 2).join("\n")}
        />
      )}
      {problem && !byHand ? <Banner tone="error" message={t(`match.problem.${problem}`)} /> : null}
      {mainAction()}
      {!match || problem ? pasteByHand : null}
    </>
  );

  return (
    <>
      <ListScreen
        list={resource}
        items={match ? matchRows(t, match) : []}
        keyOf={(row) => row.key}
        renderItem={(row) => <MatchRow ledger={ledger} row={row} onOpen={nextStep(setSheet)} />}
        above={match ? review : intro}
        footer={footer}
      />
      {byHand && <PasteSheet messages={messages} onClose={() => showPasteSheet(false)} />}
      <OpenSheet ledger={ledger} sheet={sheet} onChange={setSheet} />
    </>
  );
}
