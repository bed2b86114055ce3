import { getThreadId } from "@threadmark/domain";
import { useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { buildMessageItem, getAttachmentPath } from "../sync/items/messageItems.js";
import { useAction } from "./useAction.js";
import { useEnqueue } from "./useEnqueue.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useStoredValue } from "./useStoredValue.js";
import { useFileCache } from "./useWorkspace.js";

/** The message being written in a thread. Its text and photo are kept until it is sent. */
export function useMessageComposer(scope) {
  const { createId, haptics } = useServices();
  const { company } = useSession();
  const fileCache = useFileCache();
  const enqueue = useEnqueue();
  const [storedBody, saveBody] = useStoredValue(`messageBody/${getThreadId(scope)}`, "");
  // A photo's path holds its message's id, so choosing a photo fixes that id.
  const [messageId, saveMessageId] = useStoredValue(`messageId/${getThreadId(scope)}`);
  const [body, setBody] = useState(storedBody);
  const attachmentPath = messageId && getAttachmentPath(company.id, messageId);

  function changeBody(text) {
    setBody(text);
    saveBody(text || null).catch(logBackgroundError);
  }

  async function removeAttachment() {
    await saveMessageId(null);
    await fileCache.removeFile(attachmentPath);
  }

  async function attachPhoto({ uri }) {
    const id = createId();
    await fileCache.importFile(uri, getAttachmentPath(company.id, id));
    await saveMessageId(id);
  }

  const sending = useAction(async () => {
    const message = {
      companyId: company.id,
      scope,
      body: body.trim(),
      hasAttachment: messageId !== null,
    };
    try {
      // Cleared first: a later message with the same id would be taken for a replay, and dropped.
      await saveMessageId(null);
      await enqueue(({ id, author }) =>
        buildMessageItem({ ...message, id: messageId ?? id, author }),
      );
    } catch (error) {
      saveMessageId(messageId).catch(logBackgroundError);
      throw error;
    }
    changeBody("");
    haptics.signalSuccess();
  });

  return {
    body,
    changeBody,
    attachmentPath,
    attachPhoto,
    removeAttachment,
    sending,
    canSend: body.trim() !== "" || messageId !== null,
  };
}
