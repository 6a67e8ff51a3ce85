import OrganizerOnly from "./OrganizerOnly";
import EditForm from "./terms/EditForm";

export default function EditGroupScreen({ route }) {
  return (
    <OrganizerOnly groupId={route.params.groupId}>
      {(resource) => <EditForm resource={resource} />}
    </OrganizerOnly>
  );
}
