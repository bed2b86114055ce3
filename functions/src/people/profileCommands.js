import { profileSchema } from "@threadmark/domain";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { runTransaction } from "../platform/documentStore.js";
import { deleteAuthUser } from "./authUsers.js";
import { deleteMembership } from "./memberRecords.js";

// Collections of documents that belong to a person and not to the record, with the owner's field.
const PERSONAL_OWNER_FIELDS = {
  threadReads: "user_id",
  revokedReadCounts: "user_id",
  notifications: "user_id",
  pushTokens: "user_id",
  invitations: "accepted_by",
};

/** A context in each of the caller's companies, lapsed ones included. */
async function listMemberContexts(context) {
  const { store, caller } = context;
  const memberships = await store.list("memberships", { user_id: caller.userId });
  return Promise.all(
    memberships.map(async (membership) => ({
      ...context,
      membership,
      company: await store.get("companies", membership.company_id),
      actor: { id: caller.userId, name: membership.display_name },
    })),
  );
}

async function deleteUserDocuments(context) {
  const { store, caller } = context;
  for (const memberContext of await listMemberContexts(context)) {
    await deleteMembership(memberContext, memberContext.membership);
  }
  for (const [collection, ownerField] of Object.entries(PERSONAL_OWNER_FIELDS)) {
    const documents = await store.list(collection, { [ownerField]: caller.userId });
    for (const document of documents) store.delete(collection, document.id);
  }
  store.delete("users", caller.userId);
}

/** Earlier records keep the name under which they were made. */
export const updateProfile = {
  schema: profileSchema,
  audience: "user",
  async run(context, { display_name }) {
    const { store, caller } = context;
    store.merge("users", caller.userId, { email: caller.email, display_name });
    for (const memberContext of await listMemberContexts(context)) {
      updateAuditedDocument(memberContext, {
        action: "member.renamed",
        collection: "memberships",
        document: memberContext.membership,
        label: display_name,
        changes: { display_name },
      });
    }
  },
};

/** The sign-in goes last, so that the user can retry after a failure between the two steps. */
export const deleteAccount = {
  schema: z.object({}),
  audience: "user",
  needsRecentSignIn: true,
  isTransactional: false,
  async run(context) {
    await runTransaction((store) => deleteUserDocuments({ ...context, store }));
    await deleteAuthUser(context.caller.userId);
  },
};
