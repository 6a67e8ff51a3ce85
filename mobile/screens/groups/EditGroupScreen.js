import Permitted from "../../components/pages/Permitted";
import EditForm from "./terms/EditForm";

export default function EditGroupScreen({ route }) {
  return (
    <Permitted action="editTerms" groupId={route.params.groupId}>
      {(resource) => <EditForm resource={resource} />}
    </Permitted>
  );
}
