import {
  canReadDrawing,
  getMembershipId,
  isDrawingExpired,
  isMembershipCurrent,
  isSubscriptionActive,
} from "@threadmark/domain";

const EXPIRING_COLLECTIONS = ["pins", "histories"];

/** Rules refuse without saying why. Returns the error code of the likely cause. */
export async function explainRefusal({ api, owner, now }, item) {
  const membership = await api.readDocument(
    "memberships",
    getMembershipId(owner.companyId, owner.userId),
  );
  if (!isMembershipCurrent(membership, now)) return "access_lost";
  if (!isSubscriptionActive(await api.readDocument("companies", owner.companyId))) {
    return "subscription_lapsed";
  }

  const [write] = item.writes;
  if (!write?.data.drawing_id) return "permission_denied";
  if (!canReadDrawing(membership, write.data)) return "access_lost";
  if (!EXPIRING_COLLECTIONS.includes(write.collection)) return "permission_denied";
  const drawing = await api.readDocument("drawings", write.data.drawing_id);
  return isDrawingExpired(drawing, now) ? "drawing_expired" : "permission_denied";
}
