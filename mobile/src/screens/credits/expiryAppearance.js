/** By the result of `getExpiryState`. */
export const EXPIRY_APPEARANCE = {
  expired: { tone: "danger", icon: "calendar-remove-outline" },
  expiring: { tone: "warning", icon: "calendar-clock-outline" },
  active: { tone: "neutral", icon: "calendar-clock-outline" },
};
