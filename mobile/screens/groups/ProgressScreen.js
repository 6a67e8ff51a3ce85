import OrganizerOnly from "./OrganizerOnly";
import ButcheringForm from "./progress/ButcheringForm";
import NothingToRecord from "./progress/NothingToRecord";
import PurchaseForm from "./progress/PurchaseForm";
import ReadyForm from "./progress/ReadyForm";

const NEXT_FORM = { funded: PurchaseForm, purchased: ButcheringForm, butchered: ReadyForm };

export default function ProgressScreen({ route }) {
  return (
    <OrganizerOnly groupId={route.params.groupId}>
      {(resource) => {
        const Form = NEXT_FORM[resource.data.status] ?? NothingToRecord;
        return <Form resource={resource} />;
      }}
    </OrganizerOnly>
  );
}
