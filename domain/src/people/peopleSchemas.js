import { z } from "zod";
import { idSchema } from "../errors/parseInput.js";
import { nameSchema } from "../sites/siteSchemas.js";
import { ROLES } from "../vocabulary/labels.js";
import { INVITATION_CODE_LENGTH, normalizeInvitationCode } from "./invitations.js";

const MAX_SITES_PER_MEMBER = 1000;
const EMAIL_MESSAGE = "Enter an e-mail address, such as name@company.co.uk";

export const memberEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE).max(254, EMAIL_MESSAGE));

export const profileSchema = z.object({ display_name: nameSchema });

export const passwordConfirmationSchema = z.object({
  current_password: z.string().min(1, "Enter your password"),
});

export const passwordChangeSchema = passwordConfirmationSchema.extend({
  new_password: z
    .string()
    .min(8, "Use 8 characters or more")
    .max(128, "Use 128 characters or fewer"),
});

/** What the holder of a previewed `invitation` must still give in order to join. */
export function buildJoinSchema(invitation, isSignedIn) {
  const passwordField = invitation.has_account ? "current_password" : "new_password";
  return z.object({
    ...(!invitation.has_name && profileSchema.shape),
    ...(!isSignedIn && { [passwordField]: passwordChangeSchema.shape[passwordField] }),
  });
}

export const memberAccessSchema = z.object({
  role: z.enum(ROLES),
  site_ids: z
    .array(idSchema)
    .max(MAX_SITES_PER_MEMBER, `Choose ${MAX_SITES_PER_MEMBER} sites or fewer`),
  can_view_docs: z.boolean(),
  can_edit_pins: z.boolean(),
  last_access_date: z.iso.date("Choose a date").nullable(),
});

export const invitationSchema = memberAccessSchema.extend({ email: memberEmailSchema });

export const invitationCodeSchema = z.object({
  code: z
    .string()
    .max(2000, "Enter only the code")
    .transform(normalizeInvitationCode)
    .pipe(
      z
        .string()
        .length(INVITATION_CODE_LENGTH, `A code has ${INVITATION_CODE_LENGTH} letters and numbers`),
    ),
});

export const drawingAccessSchema = z.object({
  user_id: idSchema,
  site_id: idSchema,
  building_id: idSchema.nullish(),
  floor_id: idSchema.nullish(),
  drawing_id: idSchema.nullish(),
});
