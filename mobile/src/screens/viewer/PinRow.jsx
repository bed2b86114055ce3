import { DISCIPLINE_LABELS } from "@threadmark/domain";
import { describeMarker } from "../../components/drawing/markerAppearance.js";
import ListRow from "../../components/ui/ListRow.jsx";
import PinBadges from "../pins/PinBadges.jsx";

export default function PinRow({ pin, today, ...rowProps }) {
  return (
    <ListRow
      title={pin.asset_ref}
      subtitle={[pin.description, DISCIPLINE_LABELS[pin.discipline]].filter(Boolean).join(" · ")}
      accessibilityLabel={`Open ${describeMarker({ pin }, today)}`}
      {...rowProps}
    >
      <PinBadges pin={pin} today={today} />
    </ListRow>
  );
}
