import { hasReached } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/pages/Screen";
import Permitted from "../../components/pages/Permitted";
import ButcheringForm from "./progress/ButcheringForm";
import PurchaseForm from "./progress/PurchaseForm";

export default function CorrectFiguresScreen({ route }) {
  const { t } = useTranslation();
  const [stage, Form] =
    route.params.stage === "butchered"
      ? ["butchered", ButcheringForm]
      : ["purchased", PurchaseForm];

  function draw(resource) {
    const { status, firstHandoverAt } = resource.data;
    if (hasReached(status, stage) && !firstHandoverAt)
      return <Form resource={resource} correcting />;
    return (
      <Screen resource={resource}>
        <EmptyState
          icon="lock-closed-outline"
          title={t(firstHandoverAt ? "errors.handover_started" : "errors.wrong_stage")}
        />
      </Screen>
    );
  }

  return (
    <Permitted action="runGroup" groupId={route.params.groupId}>
      {draw}
    </Permitted>
  );
}
