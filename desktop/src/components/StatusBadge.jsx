import { PIN_STATUS_LABELS } from "@threadmark/domain";
import { STATUS_TONES } from "../styles/colors.js";
import Badge from "./Badge.jsx";

export default function StatusBadge({ status }) {
  return <Badge tone={STATUS_TONES[status]}>{PIN_STATUS_LABELS[status]}</Badge>;
}
