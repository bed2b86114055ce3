import { getThreadId, getThreadScope, MINUTE_MS } from "@threadmark/domain";
import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { buildOwnerFields } from "./documentBuilders.js";

export function buildMessage({ site, author }, overrides) {
  return {
    id: randomUUID(),
    company_id: site.company_id,
    ...getThreadScope(site),
    ...buildOwnerFields(author),
    thread_id: getThreadId(site),
    body: "The closer is on order.",
    attachment_path: null,
    ...overrides,
  };
}

/** "Message 1" to "Message <messageCount>", a minute apart, as the trigger leaves them. */
export function buildMessages({ site, author }, messageCount) {
  return range(messageCount).map((index) => {
    const time = new Date(Date.now() - (messageCount - index) * MINUTE_MS).toISOString();
    const fields = { body: `Message ${index + 1}`, created_by_name: author.display_name };
    return buildMessage({ site, author }, { ...fields, created_at: time, received_at: time });
  });
}

/** The thread of a site or pin, as the trigger leaves it after `messageCount` messages by `author`. */
export function buildThread(scope, author, messageCount) {
  return {
    id: getThreadId(scope),
    company_id: scope.company_id,
    ...getThreadScope(scope),
    title: "Riverside Estate",
    subtitle: "",
    message_count: messageCount,
    counts_by_author: { [author.user_id]: messageCount },
    last_message: {
      author_id: author.user_id,
      author_name: author.display_name,
      preview: `Message ${messageCount}`,
    },
    last_message_at: new Date().toISOString(),
  };
}

export function buildThreadRead(thread, member, readCount) {
  return {
    id: `${member.id}_${thread.id}`,
    company_id: thread.company_id,
    user_id: member.user_id,
    thread_id: thread.id,
    read_count: readCount,
    read_at: new Date().toISOString(),
    request_id: randomUUID(),
  };
}
