import { AppError, idSchema, pushTokenSchema } from "@threadmark/domain";
import { createHash } from "node:crypto";
import { z } from "zod";

const hashToken = (token) => createHash("sha256").update(token).digest("hex");

async function deleteRegistrations(store, token, shouldDelete) {
  const registrations = await store.list("pushTokens", { token_hash: hashToken(token) });
  registrations.filter(shouldDelete).forEach(({ id }) => store.delete("pushTokens", id));
}

/** Refused while no provider is attached, which makes the phone schedule its own reminders. */
export const registerPushToken = {
  schema: z.object({ token: pushTokenSchema, platform: z.enum(["ios", "android"]) }),
  async run({ store, company, actor }, { token, platform }) {
    if (!process.env.PUSH_WEBHOOK_URL) {
      throw new AppError("push_unavailable", "PUSH_WEBHOOK_URL is not set");
    }
    // A shared phone must not go on showing its last user's tasks.
    await deleteRegistrations(store, token, ({ user_id }) => user_id !== actor.id);
    const token_hash = hashToken(token);
    store.set("pushTokens", `${company.id}_${actor.id}_${token_hash}`, {
      company_id: company.id,
      user_id: actor.id,
      token,
      token_hash,
      platform,
    });
  },
};

/** Public, because it follows a logout; only the phone knows its token. A null company means all. */
export const unregisterPushToken = {
  schema: z.object({ token: pushTokenSchema, company_id: idSchema.nullable() }),
  audience: "public",
  run: ({ store }, { token, company_id }) =>
    deleteRegistrations(store, token, (registration) =>
      [null, registration.company_id].includes(company_id),
    ),
};
