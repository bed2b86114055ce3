export const RATE_ROUTES = { RateImport: "RateImport" };
