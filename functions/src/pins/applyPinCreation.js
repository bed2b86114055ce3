import { runTransaction } from "../platform/documentStore.js";
import { recordPinCreation } from "./recordPinChange.js";

export function applyPinCreation(pinId) {
  return runTransaction(async (store) => {
    await recordPinCreation(store, await store.get("pins", pinId));
  });
}
