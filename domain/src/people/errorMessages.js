export const PEOPLE_ERROR_MESSAGES = {
  invitation_unknown: "That code is not right. Check it, or ask your company admin for a new one.",
  invitation_expired: "This invitation has expired. Ask your company admin for a new code.",
  invitation_used: "This invitation has already been used. If that was you, sign in.",
  invitation_revoked: "This invitation was withdrawn. Ask your company admin for a new one.",
  invitation_email_mismatch: ({ email }) =>
    `This invitation is for ${email}. Log out, then join with that e-mail.`,
  account_deleted: "Your account has been deleted.",
  already_member: ({ email }) => `${email} is already in this company.`,
  access_end_passed: "The last day of access has passed. Choose today or a later date.",
  last_company_admin: ({ company_name }) =>
    `${company_name} needs a company admin. Make someone else a company admin first.`,
  member_not_operative: ({ name }) => `${name} already sees every drawing on their sites.`,
  member_not_on_site: ({ name }) => `${name} is not on this site. Ask a company admin to add them.`,
  too_many_drawing_grants: ({ limit }) =>
    `One person can have up to ${limit} drawings. Remove some that they no longer need.`,
};
