import { useTranslation } from "react-i18next";

import Banner from "../../components/feedback/Banner";
import Button from "../../components/buttons/Button";
import Row from "../../components/layout/Row";
import { useNoticeChoice } from "./useNoticeChoice";

/** Asks once whether to show notices. With no push vendor there is no system prompt to do it. */
export default function NoticesPrompt() {
  const { t } = useTranslation();
  const { answered, choose } = useNoticeChoice();
  if (answered) return null;
  return (
    <Banner
      tone="info"
      icon="notifications-outline"
      title={t("notices.ask")}
      message={t("notices.askHint")}
    >
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label={t("notices.allow")}
          onPress={() => choose(true)}
        />
        <Button compact variant="quiet" label={t("notices.deny")} onPress={() => choose(false)} />
      </Row>
    </Banner>
  );
}
