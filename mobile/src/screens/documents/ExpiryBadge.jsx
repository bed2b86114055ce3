import { formatDate } from "@threadmark/domain";
import Badge from "../../components/ui/Badge.jsx";

const APPEARANCE = {
  expired: { tone: "danger", icon: "alert-circle-outline", prefix: "Expired" },
  expiring: { tone: "warning", icon: "clock-outline", prefix: "Expires" },
  valid: { tone: "success", icon: "check", prefix: "Valid until" },
};

export default function ExpiryBadge({ document }) {
  if (!document.expiry_state) return null;
  const { prefix, ...appearance } = APPEARANCE[document.expiry_state];
  return <Badge {...appearance} label={`${prefix} ${formatDate(document.expiry_date)}`} />;
}
