export const PRICING_ERROR_MESSAGES = {};
