import { canReadDrawing } from "@threadmark/domain";
import ListRow from "../../components/ui/ListRow.jsx";
import StatusBadge from "../../components/ui/StatusBadge.jsx";
import { usePinRecord } from "../../hooks/usePinRecord.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";

function ReadablePinRow({ site_id, drawing_id, pin_id, onPress }) {
  const { building, floor } = useSiteHierarchy({ site_id, drawing_id });
  const { pin } = usePinRecord({ site_id, drawing_id, pin_id });
  return (
    <ListRow
      icon="map-marker-outline"
      overline={floor && building && `${building.name}, ${floor.name}`}
      title={pin?.asset_ref ?? "Pin"}
      subtitle={pin?.description}
      trailing={pin && <StatusBadge status={pin.status} />}
      showChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

/** The pin that a task is about. An assignee may have the task without access to its drawing. */
export default function TaskPinRow({ pinIds, onPress }) {
  const { membership } = useSession();
  if (canReadDrawing(membership, pinIds)) return <ReadablePinRow {...pinIds} onPress={onPress} />;
  return (
    <ListRow
      icon="lock-outline"
      iconTone="neutral"
      title="This task is about a pin"
      subtitle="Ask an admin for access to its drawing."
    />
  );
}
