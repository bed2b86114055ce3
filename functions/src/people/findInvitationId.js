import { AppError, calculateHash, MINUTE_MS } from "@threadmark/domain";
import { runTransaction } from "../platform/documentStore.js";

const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = 15 * MINUTE_MS;

/**
 * The id of the invitation with `code`. A wrong code counts against the user, or against the IP
 * address of a caller who is signed out.
 */
export async function findInvitationId({ caller, now }, code) {
  const counterId = calculateHash(caller.userId ?? caller.ipAddress);
  const invitationId = await runTransaction(async (store) => {
    const stored = await store.get("invitationAttempts", counterId);
    const counter =
      stored && now < stored.expires_at
        ? stored
        : { failure_count: 0, expires_at: new Date(Date.parse(now) + WINDOW_MS).toISOString() };
    if (counter.failure_count >= MAX_FAILURE_COUNT) {
      throw new AppError("too_many_attempts", `Codes are refused until ${counter.expires_at}`);
    }
    const [invitation] = await store.list("invitations", { code_hash: calculateHash(code) });
    if (invitation) return invitation.id;
    store.set("invitationAttempts", counterId, {
      ...counter,
      failure_count: counter.failure_count + 1,
    });
    return null;
  });
  // Thrown outside the transaction, which would otherwise roll the count back.
  if (!invitationId) throw new AppError("invitation_unknown", "No invitation has the given code");
  return invitationId;
}
