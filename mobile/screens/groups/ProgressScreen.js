import Permitted from "../../components/pages/Permitted";
import ButcheringForm from "./progress/ButcheringForm";
import NothingToRecord from "./progress/NothingToRecord";
import PurchaseForm from "./progress/PurchaseForm";
import ReadyForm from "./progress/ReadyForm";

const NEXT_FORM = { funded: PurchaseForm, purchased: ButcheringForm, butchered: ReadyForm };

export default function ProgressScreen({ route }) {
  return (
    <Permitted action="runGroup" groupId={route.params.groupId}>
      {(resource) => {
        const Form = NEXT_FORM[resource.data.status] ?? NothingToRecord;
        return <Form resource={resource} />;
      }}
    </Permitted>
  );
}
