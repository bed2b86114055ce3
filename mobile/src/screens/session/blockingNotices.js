/** What the user is told for each blocking reason. `label` is the badge in the company picker. */
export const BLOCKING_NOTICES = {
  subscription_lapsed: {
    icon: "lock-outline",
    label: "Lapsed",
    title: "Subscription required",
    message:
      "This company's subscription has lapsed. Its records are safe, and any unsent work on this phone is kept until it is renewed.",
  },
  update_required: {
    icon: "cellphone-arrow-down",
    label: "Update needed",
    title: "Update Threadmark",
    message:
      "This company now needs a newer version of the app. Your drafts and unsent work stay on this phone, and sync once you have updated. Do not uninstall it first.",
  },
};
