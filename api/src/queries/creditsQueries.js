/** One row, whose `credits` is the balance. */
export const creditBalanceQuery = { name: "creditBalance", collection: "companyCredits" };

export const creditLedgerQuery = {
  name: "creditLedger",
  collection: "creditLedger",
  order: ["created_at", "desc"],
  limit: 200,
};
