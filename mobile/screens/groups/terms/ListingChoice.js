import { useTranslation } from "react-i18next";

import FieldFrame from "../../../components/fields/FieldFrame";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";

export default function ListingChoice({ value, onChange, error }) {
  const { t } = useTranslation();
  const label = t("groups.listing.question");
  const row = (choice) => ({
    title: t(`groups.listing.${choice}`),
    subtitle: t(`groups.listing.${choice}Hint`),
    selected: value === choice,
    onPress: () => onChange(choice),
  });
  return (
    <FieldFrame label={label} hint={t("groups.listing.hint")} error={error}>
      <Card role="radiogroup" aria-label={label}>
        <ListRow {...row("link")} icon="lock-closed-outline" />
        <ListRow {...row("discover")} icon="search" />
      </Card>
    </FieldFrame>
  );
}
