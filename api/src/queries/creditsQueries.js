/** One row, whose `credits` is the balance. */
export const creditBalanceQuery = { name: "creditBalance", collection: "companyCredits" };

export const creditLedgerQuery = {
  name: "creditLedger",
  collection: "creditLedger",
  order: ["created_at", "desc"],
  limit: 200,
};

/** The drawings whose expiry is nearest to `params.expires_before`, and not after it. */
export const expiringDrawingsQuery = {
  name: "expiringDrawings",
  collection: "drawings",
  getFilters: (_membership, params) => [
    ["archived", "==", false],
    ["expires_at", "<", params.expires_before],
  ],
  order: ["expires_at", "desc"],
  limit: 20,
};
