import AttachTagScanner from "./AttachTagScanner.jsx";
import FindPinScanner from "./FindPinScanner.jsx";

/** With a `pin_id` (and its `site_id` and `drawing_id`) it attaches a tag; without, it finds a pin. */
export default function ScanTagScreen({ route: { params = {} } }) {
  if (params.pin_id) return <AttachTagScanner {...params} />;
  return <FindPinScanner isRound={params.is_round} />;
}
