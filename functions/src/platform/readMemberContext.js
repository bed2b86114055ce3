import {
  AppError,
  assertPermitted,
  getMembershipId,
  isMembershipCurrent,
  isSubscriptionActive,
} from "@threadmark/domain";

/** The caller's membership and company. Throws unless they are a current member. */
export async function readMemberContext({ store, userId, companyId, now, allowsLapsed = false }) {
  const [membership, company] = await Promise.all([
    store.get("memberships", getMembershipId(companyId, userId)),
    store.get("companies", companyId),
  ]);
  assertPermitted(isMembershipCurrent(membership, now), `act in company "${companyId}"`);
  if (!allowsLapsed && !isSubscriptionActive(company)) {
    throw new AppError("subscription_lapsed", `Company "${companyId}" has a lapsed subscription`);
  }
  return { membership, company, actor: { id: userId, name: membership.display_name } };
}
