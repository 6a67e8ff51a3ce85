import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Figures from "../../../components/display/Figures";
import Banner from "../../../components/feedback/Banner";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Remark from "../decide/Remark";

const STEPS = { copy: "copy-outline", paste: "lock-closed-outline", confirm: "checkmark-done" };
const TALLY = { sure: "primary", check: "warningText", counted: "text" };

/** How matching works; once there are `parts`, their sizes, so that none further down is missed. */
export default function MatchHeader({ parts, inbox }) {
  const { t } = useTranslation();
  if (!parts) {
    return (
      <>
        <Card gap="lg">
          {Object.entries(STEPS).map(([key, icon]) => (
            <ListRow
              key={key}
              icon={icon}
              tone="success"
              title={t(`match.steps.${key}`)}
              subtitle={t(`match.steps.${key}Hint`)}
            />
          ))}
        </Card>
        <Banner title={t("match.warning")} message={t("match.warningWhy")} />
      </>
    );
  }

  const figures = Object.entries(TALLY).map(([part, color]) => ({
    label: t(`match.tally.${part}`),
    value: String(parts[part].length),
    color: parts[part].length > 0 ? color : "textSecondary",
  }));
  const small = (key, icon, onPress) => (
    <Button compact variant="quiet" icon={icon} label={t(`match.${key}`)} onPress={onPress} />
  );
  return (
    <Stack gap="xs">
      <Card gap="sm">
        <Figures gap="xs" items={figures} />
        <Remark tone="warning" text={t("match.warning")} />
      </Card>
      <Row between wrap>
        {small("addMore", "add", inbox.paste)}
        {small("startOver", "refresh", inbox.clear)}
      </Row>
    </Stack>
  );
}
