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
