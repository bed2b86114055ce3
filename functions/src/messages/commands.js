import { canReadDocument } from "@threadmark/domain";
import { sumBy } from "es-toolkit";
import { z } from "zod";
import { countReadable, sumReadable } from "../platform/aggregateReadable.js";
import { runTransaction } from "../platform/documentStore.js";

async function sumRevokedReads(store, membership) {
  const { company_id, user_id } = membership;
  const reads = await store.list("threadReads", { company_id, user_id });
  const threads = await Promise.all(reads.map((read) => store.get("threads", read.thread_id)));
  const isReadable = (thread) => thread && canReadDocument(membership, "threads", thread);
  const revokedReads = reads.filter((_read, index) => !isReadable(threads[index]));
  return sumBy(revokedReads, (read) => read.read_count);
}

/**
 * The number of messages that the member read in threads which are now outside their access. It
 * takes two reads a thread and changes only with the membership, so it is stored until that changes.
 */
async function getRevokedReadCount({ store, membership }) {
  const stored = await store.get("revokedReadCounts", membership.id);
  if (stored?.membership_updated_at === membership.updated_at) return stored.read_count;
  const readCount = await sumRevokedReads(store, membership);
  await runTransaction((transactionStore) =>
    transactionStore.set("revokedReadCounts", membership.id, {
      company_id: membership.company_id,
      user_id: membership.user_id,
      membership_updated_at: membership.updated_at,
      read_count: readCount,
    }),
  );
  return readCount;
}

/** The total of `countUnreadMessages` over the member's threads, without reading each thread. */
export const countUnreadTotal = {
  schema: z.object({}),
  allowsLapsed: true,
  isTransactional: false,
  async run(context) {
    const { membership } = context;
    const [messageCount, ownCount, readCount, revokedReadCount] = await Promise.all([
      sumReadable(membership, "threads", "message_count"),
      countReadable(membership, "messages", { created_by: membership.user_id }),
      sumReadable(membership, "threadReads", "read_count"),
      getRevokedReadCount(context),
    ]);
    // A thread counts the member's own message a moment after that message is stored.
    return { unread_count: Math.max(0, messageCount - ownCount - (readCount - revokedReadCount)) };
  },
};
