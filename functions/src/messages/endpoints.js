import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { applyMessage } from "./applyMessage.js";

export const onMessageCreated = onDocumentCreated(
  { document: "messages/{id}", retry: true },
  (event) => applyMessage(event.params.id),
);
