import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { applyPinCreation } from "./applyPinCreation.js";
import { applySubmittedHistory } from "./applySubmittedHistory.js";

export const onPinCreated = onDocumentCreated({ document: "pins/{id}", retry: true }, (event) =>
  applyPinCreation(event.params.id),
);

export const onHistoryCreated = onDocumentCreated(
  { document: "histories/{id}", retry: true },
  (event) => applySubmittedHistory(event.params.id),
);
