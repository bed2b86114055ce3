import { getMembershipId } from "@threadmark/domain";

const FORMER_MEMBER_NAME = "Former member";

/** The context in which a trigger handles a `document` that its owner wrote. */
export async function readAuthorContext(store, document) {
  const [company, membership] = await Promise.all([
    store.get("companies", document.company_id),
    store.get("memberships", getMembershipId(document.company_id, document.created_by)),
  ]);
  const actor = { id: document.created_by, name: membership?.display_name ?? FORMER_MEMBER_NAME };
  return { store, company, membership, actor, now: document.received_at };
}
