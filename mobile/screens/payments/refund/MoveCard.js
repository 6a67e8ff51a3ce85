import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";

/** Money that one share gave to another. Those who can void it give `onOpen`. */
export default function MoveCard({ move, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [tone, status] = move.voidedAt ? ["neutral", "voided"] : ["info", "moved"];
  return (
    <Card testID={`move-${move.id}`}>
      <ListRow
        icon="arrow-forward"
        tone={tone}
        title={t("ledger.move.between", { from: move.fromName, to: move.toName })}
        subtitle={format.shortDate(move.createdAt)}
        value={format.birr(move.amountCents)}
        valueColor={move.voidedAt ? "textSecondary" : "info"}
        badge={<StatusPill tone={tone} label={t(`payments.status.${status}`)} />}
      />
      {move.voidReason && (
        <Text variant="small" color="textSecondary">
          {t("payments.record.voided", { reason: move.voidReason })}
        </Text>
      )}
      {onOpen && !move.voidedAt && (
        <Button
          compact
          variant="dangerQuiet"
          icon="arrow-undo"
          label={t("ledger.void.open", { context: "move" })}
          disabled={!online}
          onPress={() => onOpen({ kind: "void", move })}
        />
      )}
    </Card>
  );
}
