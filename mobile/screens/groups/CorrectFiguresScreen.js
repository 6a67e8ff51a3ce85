import { useTranslation } from "react-i18next";

import EmptyState from "../../components/feedback/EmptyState";
import Permitted from "../../components/pages/Permitted";
import Screen from "../../components/pages/Screen";
import { permissionsOf } from "../../hooks/usePermissions";
import { useUser } from "../../hooks/useUser";
import { CORRECTIONS } from "./progress/figures";
import LiveWeightForm from "./progress/LiveWeightForm";
import MeatCorrectionForm from "./progress/MeatCorrectionForm";
import PurchaseForm from "./progress/PurchaseForm";

const FORMS = { purchased: PurchaseForm, animal: LiveWeightForm, butchered: MeatCorrectionForm };

export default function CorrectFiguresScreen({ route }) {
  const { t } = useTranslation();
  const user = useUser();
  const part = Object.keys(FORMS).find((name) => name === route.params.stage) ?? "purchased";
  const Form = FORMS[part];

  function draw(resource) {
    const problem = permissionsOf(user, resource.data).whyNot(CORRECTIONS[part]);
    if (!problem) return <Form resource={resource} correcting />;
    return (
      <Screen resource={resource}>
        <EmptyState icon="lock-closed-outline" title={t(`errors.${problem}`)} />
      </Screen>
    );
  }

  return (
    <Permitted action="runGroup" groupId={route.params.groupId}>
      {draw}
    </Permitted>
  );
}
