import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import FieldFrame from "../../components/fields/FieldFrame";
import ListRow from "../../components/layout/ListRow";
import { useFormat } from "../../utils/format";

export default function CollectionChoice({ group, value, onChange, label, error }) {
  const { t } = useTranslation();
  const format = useFormat();
  const row = (kind) => ({
    title: t(`members.collection.${kind}`),
    selected: value === kind,
    onPress: () => onChange(kind),
  });
  return (
    <FieldFrame label={label} error={error}>
      <Card role="radiogroup" aria-label={t("members.collection.title")}>
        <ListRow {...row("pickup")} icon="walk-outline" subtitle={group.pickupPoint} />
        <ListRow
          {...row("delivery")}
          icon="bicycle-outline"
          subtitle={format.signedBirr(group.deliveryFeeCents)}
        />
      </Card>
    </FieldFrame>
  );
}
