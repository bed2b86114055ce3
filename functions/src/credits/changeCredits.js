import { AppError } from "@threadmark/domain";

/**
 * Adds `delta` to the company's balance, with its ledger entry, and returns the new balance.
 * `drawing` is the one that a credit is spent on, with its `location` in words.
 */
export async function changeCredits({ store, company, actor, now }, { delta, reason, drawing }) {
  const { credits } = await store.get("companyCredits", company.id);
  const balance = credits + delta;
  if (balance < 0) {
    throw new AppError("no_credits", `Cannot apply delta ${delta} to a balance of ${credits}`);
  }
  store.update("companyCredits", company.id, { credits: balance });
  store.create("creditLedger", store.createId(), {
    company_id: company.id,
    delta,
    balance,
    reason,
    site_id: drawing?.site_id ?? null,
    drawing_id: drawing?.id ?? null,
    drawing_name: drawing?.name ?? null,
    drawing_location: drawing?.location ?? null,
    created_by: actor.id,
    created_by_name: actor.name,
    created_at: now,
  });
  return balance;
}
