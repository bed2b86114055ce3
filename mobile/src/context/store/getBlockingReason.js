import { hasNewerFormat, isSubscriptionActive } from "@threadmark/domain";

/** Why `company` cannot be opened, or null when it can. */
export function getBlockingReason(company) {
  if (hasNewerFormat(company)) return "update_required";
  return isSubscriptionActive(company) ? null : "subscription_lapsed";
}
