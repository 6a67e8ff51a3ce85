import { useState } from "react";
import { useTranslation } from "react-i18next";

import { groupUrl } from "../../api/groups";
import Button from "../../components/buttons/Button";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import EmptyState from "../../components/feedback/EmptyState";
import Card from "../../components/layout/Card";
import Row from "../../components/layout/Row";
import Screen from "../../components/pages/Screen";
import ConfirmSheet from "../../components/sheets/ConfirmSheet";
import { useOnline } from "../../hooks/useOnline";
import { useSteps } from "../../hooks/useStep";
import { isWaiting, useOutboxState } from "../../outbox/queue";
import { dropStep, retryStep, sendWaiting } from "../../outbox/sender";
import { cache } from "../../store/userData";
import { errorText } from "../../utils/errorText";
import { useFormat } from "../../utils/format";

const TONES = { waiting: "info", held: "warning", refused: "error" };

const stateOf = ({ refusal, held }) => (refusal ? "refused" : held ? "held" : "waiting");

/** Every step that the server has not taken, in the order in which they go. */
export default function OutboxScreen({ navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const steps = useSteps();
  const kinds = useOutboxState((state) => state.kinds);
  const [dropping, setDropping] = useState(null);
  const labelOf = (step) => kinds[step.kind]?.label(step.data, t) ?? t("ui.loading");

  function drop() {
    dropStep(dropping.id);
    setDropping(null);
  }

  const sendNow = steps.some(isWaiting) && (
    <Button label={t("common.outbox.sendNow")} disabled={!online} onPress={() => sendWaiting()} />
  );
  return (
    <Screen footer={sendNow}>
      {steps.length === 0 && (
        <EmptyState
          icon="checkmark"
          title={t("common.outbox.empty")}
          actionLabel={t("ui.done")}
          onAction={() => navigation.goBack()}
        />
      )}
      {sendNow && (
        <Text variant="small" color="textSecondary">
          {t("common.outbox.hint")}
        </Text>
      )}
      {steps.map((step) => {
        const place = step.refusal && kinds[step.kind]?.open?.(step.data);
        return (
          <StepCard
            key={step.id}
            step={step}
            label={labelOf(step)}
            onOpen={place && (() => navigation.navigate(...place))}
            onDrop={() => setDropping(step)}
          />
        );
      })}
      {dropping && (
        <ConfirmSheet
          danger
          visible
          title={labelOf(dropping)}
          message={t(`common.outbox.${steps.some(({ held }) => held) ? "dropFrees" : "dropWhy"}`)}
          confirmLabel={t("common.outbox.drop")}
          onConfirm={drop}
          onClose={() => setDropping(null)}
        />
      )}
    </Screen>
  );
}

function StepCard({ step, label, onOpen, onDrop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const state = stateOf(step);
  // The server says only that the stage was wrong.
  const group = cache.useValue(step.data.groupId && groupUrl(step.data.groupId))?.data;
  const cancelled = step.refusal?.code === "wrong_stage" && group?.status === "cancelled";
  return (
    <Card gap="sm" testID={`step-${step.key}`}>
      <Text variant="strong">{label}</Text>
      <Row gap="sm" wrap between>
        <StatusPill tone={TONES[state]} label={t(`common.outbox.state.${state}`)} />
        <Text variant="caption" color="textSecondary">
          {format.time(new Date(step.at).toISOString())}
        </Text>
      </Row>
      {step.refusal && (
        <Text variant="small" color="errorText">
          {cancelled ? t("groups.progress.cancelled") : errorText(t, step.refusal)}
        </Text>
      )}
      {(state !== "waiting" || step.tried) && (
        <Row gap="sm" wrap>
          {step.refusal && (
            <Button
              compact
              variant="secondary"
              label={t(onOpen ? "common.outbox.open" : "ui.retry")}
              disabled={!onOpen && !online}
              onPress={onOpen ?? (() => retryStep(step.id))}
            />
          )}
          <Button compact variant="dangerQuiet" label={t("common.outbox.drop")} onPress={onDrop} />
        </Row>
      )}
    </Card>
  );
}
