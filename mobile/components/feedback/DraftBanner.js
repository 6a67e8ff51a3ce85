import { useTranslation } from "react-i18next";

import Button from "../buttons/Button";
import Row from "../layout/Row";
import Banner from "./Banner";

/** Tells when a form shows something other than what is saved, or when an earlier attempt was. */
export default function DraftBanner({ form }) {
  const { t } = useTranslation();
  const button = (key, onPress) => (
    <Button compact variant="secondary" label={t(`common.draft.${key}`)} onPress={onPress} />
  );

  if (form.earlier?.changed) {
    return (
      <Banner aria-live="polite" message={t("common.draft.arrivedUnchanged")}>
        {button("sendAsNew", () => form.sendAsNew())}
      </Banner>
    );
  }
  if (!form.unsaved || form.busy || form.error) return null;
  const offered = form.unsaved === "offered";
  return (
    <Banner icon="create-outline" message={t(`common.draft.${form.unsaved}`)}>
      <Row gap="sm" wrap>
        {offered && button("resume", () => form.resume())}
        {button(offered ? "discard" : "undo", () => form.reset())}
      </Row>
    </Banner>
  );
}
