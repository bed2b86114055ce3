export const CREDITS_ERROR_MESSAGES = {
  no_credits: "No credits left",
};
