import { AppError } from "../errors/AppError.js";

// firestore.rules states the same policy for direct reads and writes. `scope` is any document that
// has the `site_id` and `drawing_id` in question.

export function isMembershipCurrent(membership, now) {
  return Boolean(membership) && (!membership.access_ends_at || now < membership.access_ends_at);
}

export function isCompanyAdmin(membership) {
  return membership.role === "company_admin";
}

export function isAdmin(membership) {
  return isCompanyAdmin(membership) || membership.role === "site_admin";
}

export function isStaff(membership) {
  return membership.role !== "guest";
}

export function isSubscriptionActive(company) {
  return company.subscription_status === "active";
}

export function isDrawingExpired(drawing, now) {
  return drawing.expires_at <= now;
}

export function canReadSite(membership, scope) {
  return isCompanyAdmin(membership) || membership.permissions.site_ids.includes(scope.site_id);
}

export function canManageSite(membership, scope) {
  return isAdmin(membership) && canReadSite(membership, scope);
}

export function canReadDrawing(membership, scope) {
  return membership.role === "operative"
    ? membership.drawing_ids.includes(scope.drawing_id)
    : canReadSite(membership, scope);
}

export function hasPinPermission(membership) {
  return isAdmin(membership) || (isStaff(membership) && membership.permissions.can_edit_pins);
}

/** Covers creating and changing pins, adding histories and attaching tags. */
export function canEditPins(membership, scope) {
  return hasPinPermission(membership) && canReadDrawing(membership, scope);
}

export function canViewDocuments(membership) {
  return isAdmin(membership) || membership.permissions.can_view_docs;
}

export function assertPermitted(isPermitted, action) {
  if (!isPermitted) throw new AppError("permission_denied", `The caller may not ${action}`);
}
