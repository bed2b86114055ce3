import { STATUS_APPEARANCE } from "../../styles/index.js";
import Badge from "./Badge.jsx";

export default function StatusBadge({ status, ...badgeProps }) {
  return <Badge {...STATUS_APPEARANCE[status]} {...badgeProps} />;
}
