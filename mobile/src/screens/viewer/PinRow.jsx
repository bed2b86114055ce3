import { DISCIPLINE_LABELS } from "@threadmark/domain";
import { describeMarker } from "../../components/drawing/markerAppearance.js";
import ListRow from "../../components/ui/ListRow.jsx";
import { DISCIPLINE_ICONS } from "../../styles/index.js";
import PinBadges from "../pins/PinBadges.jsx";

export default function PinRow({ pin, today, showsIcon = true, ...rowProps }) {
  return (
    <ListRow
      title={pin.asset_ref}
      icon={showsIcon && DISCIPLINE_ICONS[pin.discipline]}
      subtitle={pin.description || DISCIPLINE_LABELS[pin.discipline]}
      accessibilityLabel={`Open ${describeMarker({ pin }, today)}`}
      {...rowProps}
    >
      <PinBadges pin={pin} today={today} />
    </ListRow>
  );
}
