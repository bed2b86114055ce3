import { AppError, DAY_MS, idSchema, MINUTE_MS, parseInput } from "@threadmark/domain";
import { z } from "zod";
import { documentReader, runTransaction } from "../platform/documentStore.js";
import { readMemberContext } from "../platform/readMemberContext.js";
import * as commands from "./commandRegistry.js";

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;
// A phone that lost a command's response repeats the command whenever it next syncs.
const RECEIPT_LIFETIME_MS = 365 * DAY_MS;

const requestSchema = z.object({
  name: z.enum(Object.keys(commands)),
  request_id: idSchema,
  company_id: idSchema.nullish(),
  input: z.unknown(),
});

async function readCallerContext(command, { store, caller, companyId, now }) {
  if (command.audience === "public" || command.audience === "user") return {};
  return readMemberContext({
    store,
    now,
    userId: caller.userId,
    companyId: parseInput(idSchema, companyId),
    allowsLapsed: command.allowsLapsed,
  });
}

/**
 * Runs one command for `caller`, which is `{ userId, email, authenticatedAtMs, ipAddress }`. `userId`
 * is null when signed out.
 *
 * A command is `{ schema, run(context, input) }`, with these options:
 * - `audience`: "member" (default) of `company_id`, any signed-in "user", or "public".
 * - `allowsLapsed`: runs although the subscription has lapsed.
 * - `needsRecentSignIn`: the caller must have entered their password in the last 5 minutes.
 * - `isTransactional: false`: gets a read-only store and leaves no receipt. For a command that only
 *   reads, or that commits and makes itself idempotent.
 *
 * Otherwise `run` commits in one transaction with a receipt, and a repeated `request_id` returns
 * the first result. `context` is `{ store, caller, requestId, now, membership, company, actor }`.
 */
export async function runCommand(caller, request, now = new Date().toISOString()) {
  const { name, request_id: requestId, company_id: companyId } = parseInput(requestSchema, request);
  const command = commands[name];
  if (!caller.userId && command.audience !== "public") {
    throw new AppError("signed_out", `Command "${name}" needs a signed-in caller`);
  }
  const isSignInRecent = Date.parse(now) - caller.authenticatedAtMs < RECENT_SIGN_IN_MS;
  if (command.needsRecentSignIn && !isSignInRecent) {
    throw new AppError("signed_out", `Command "${name}" needs a recent sign-in`);
  }
  const input = parseInput(command.schema, request.input);

  async function runWithStore(store) {
    const callerContext = await readCallerContext(command, { store, caller, companyId, now });
    return (await command.run({ store, caller, requestId, now, ...callerContext }, input)) ?? null;
  }

  if (command.isTransactional === false) return runWithStore(documentReader);
  return runTransaction(async (store) => {
    const receiptId = `${caller.userId}_${name}_${requestId}`;
    const receipt = await store.get("commandReceipts", receiptId);
    if (receipt) return receipt.result;
    const result = await runWithStore(store);
    const expiresAt = new Date(Date.parse(now) + RECEIPT_LIFETIME_MS).toISOString();
    store.create("commandReceipts", receiptId, { result, expires_at: expiresAt });
    return result;
  });
}
