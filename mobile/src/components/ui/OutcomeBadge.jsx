import { OUTCOME_APPEARANCE } from "../../styles/index.js";
import Badge from "./Badge.jsx";

export default function OutcomeBadge({ outcome, ...badgeProps }) {
  return <Badge {...OUTCOME_APPEARANCE[outcome]} {...badgeProps} />;
}
