import { buildFilePath, getThreadId, getThreadScope } from "@threadmark/domain";
import { createQueueItem, getOwnerFields } from "../queue/createQueueItem.js";

const SUBTITLE_LENGTH = 60;

export function getAttachmentPath(companyId, messageId) {
  return buildFilePath(companyId, "messages", messageId, "attachment.jpg");
}

/** With `hasAttachment`, the photo must already be on this phone at `getAttachmentPath`. */
export function buildMessageItem({ id, companyId, scope, body, hasAttachment, author }) {
  const attachment_path = hasAttachment ? getAttachmentPath(companyId, id) : null;
  const data = {
    company_id: companyId,
    ...getThreadScope(scope),
    ...getOwnerFields(author),
    thread_id: getThreadId(scope),
    body,
    attachment_path,
  };
  const uploadItem = createQueueItem({
    id: `${id}-upload`,
    document_id: id,
    kind: "photo",
    title: "Photo for a message",
    uploads: [attachment_path],
  });
  return createQueueItem({
    id,
    kind: "message",
    title: "Message",
    subtitle: [...body].slice(0, SUBTITLE_LENGTH).join(""),
    // A thread's messages are sent one at a time, so that they arrive in the order written.
    document_id: data.thread_id,
    depends_on: data.pin_id ? [data.pin_id] : [],
    writes: [{ type: "create", collection: "messages", id, data }],
    follow_ups: hasAttachment ? [uploadItem] : [],
  });
}
