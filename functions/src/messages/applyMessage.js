import { getThreadScope } from "@threadmark/domain";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { runTransaction } from "../platform/documentStore.js";
import { readAuthorContext } from "../platform/readAuthorContext.js";

const PREVIEW_LENGTH = 120;

async function readThreadTitles(store, { site_id, pin_id }) {
  const [site, pin] = await Promise.all([
    store.get("sites", site_id),
    pin_id && store.get("pins", pin_id),
  ]);
  if (!pin) return { title: site.name, subtitle: "" };
  return {
    title: pin.asset_ref,
    subtitle: [pin.description, site.name].filter(Boolean).join(" · "),
  };
}

function describeLastMessage(message, authorName) {
  return {
    last_message: {
      author_id: message.created_by,
      author_name: authorName,
      preview: [...message.body].slice(0, PREVIEW_LENGTH).join(""),
    },
    last_message_at: message.received_at,
  };
}

/** Names a message's author and counts it in its thread, once. The first message creates the thread. */
export function applyMessage(messageId) {
  return runTransaction(async (store) => {
    const message = await store.get("messages", messageId);
    if (message.created_by_name) return;
    const [context, thread, titles] = await Promise.all([
      readAuthorContext(store, message),
      store.get("threads", message.thread_id),
      readThreadTitles(store, message),
    ]);
    const { id: authorId, name: authorName } = context.actor;
    const isLatest = !thread || message.received_at >= thread.last_message_at;

    store.update("messages", messageId, { created_by_name: authorName });
    store.merge("threads", message.thread_id, {
      company_id: message.company_id,
      ...getThreadScope(message),
      ...titles,
      ...(isLatest && describeLastMessage(message, authorName)),
      message_count: (thread?.message_count ?? 0) + 1,
      counts_by_author: { [authorId]: (thread?.counts_by_author[authorId] ?? 0) + 1 },
    });
    writeAuditEvent(context, {
      action: "message.posted",
      collection: "messages",
      document: message,
      label: titles.title,
    });
  });
}
