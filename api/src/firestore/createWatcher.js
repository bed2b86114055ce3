import { decodeSnapshot } from "@threadmark/domain";
import * as sdk from "firebase/firestore";
import { toAppError } from "../runRequest.js";
import { buildListResult } from "./buildListResult.js";
import { buildQuery } from "./buildQuery.js";
import { buildDocumentResult, isDocumentRequest } from "./documentRequests.js";
import { planQueries } from "./queryPlans.js";

/** Live reads. Each returns a function that stops it. */
export function createWatcher(database) {
  // A snapshot from the SDK's memory cache can be partial, or left by the previous user.
  function listenToServer(target, onSnapshot, onError) {
    return sdk.onSnapshot(
      target,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onSnapshot(snapshot);
      },
      (error) => onError(toAppError(error)),
    );
  }

  function watchDocument(collection, id, onDocument, onError) {
    return listenToServer(
      sdk.doc(database, collection, id),
      (snapshot) => onDocument(snapshot.exists() ? decodeSnapshot(snapshot) : null),
      onError,
    );
  }

  function watchDocumentList(request, onResult, onError) {
    const handleDocument = (document) => onResult(buildDocumentResult(request, document));
    const handleError = (error) =>
      error.code === "permission_denied" ? handleDocument(null) : onError(error);
    return watchDocument(request.query.collection, request.params.id, handleDocument, handleError);
  }

  return {
    watchDocument,

    /** Calls `onResult` with what `readList` would return, at first and after each change. */
    watchList(request, cursor, onResult, onError) {
      if (isDocumentRequest(request)) return watchDocumentList(request, onResult, onError);
      const plans = planQueries(request, { isDelta: cursor !== null });
      const snapshotLists = plans.map(() => null);
      if (plans.length === 0) onResult({ rows: [], cursor });

      function handleSnapshot(planIndex, { docs }) {
        snapshotLists[planIndex] = docs;
        if (snapshotLists.includes(null)) return;
        onResult(buildListResult(request.query, snapshotLists, { cursor, readAtMs: Date.now() }));
      }

      const stopFunctions = plans.map((plan, planIndex) =>
        listenToServer(
          buildQuery(sdk, database, plan, cursor?.[planIndex]),
          (snapshot) => handleSnapshot(planIndex, snapshot),
          onError,
        ),
      );
      return () => stopFunctions.forEach((stop) => stop());
    },

    /** Reopens the stream at once; by itself the SDK backs off for up to a minute. */
    async reconnect() {
      await sdk.disableNetwork(database);
      await sdk.enableNetwork(database);
    },
  };
}
