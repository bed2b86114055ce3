import { decodeSnapshot } from "@threadmark/domain";
import * as sdk from "firebase/firestore/lite";
import { runRequest } from "../runRequest.js";
import { buildListResult } from "./buildListResult.js";
import { buildQuery } from "./buildQuery.js";
import { buildDocumentResult, isDocumentRequest } from "./documentRequests.js";
import { planQueries } from "./queryPlans.js";

const PAGE_SIZE = 500;
const PAGE_TIMEOUT_MS = 45_000;

/** One-off reads. The lite SDK has no cache, so a result is always the server's. */
export function createReader(database) {
  async function readSnapshots(query) {
    return (await runRequest(() => sdk.getDocs(query), PAGE_TIMEOUT_MS)).docs;
  }

  async function readPlan(plan, position) {
    const query = buildQuery(sdk, database, plan, position);
    if (plan.limit) return readSnapshots(query);
    const snapshots = [];
    let page;
    do {
      const start = page ? [sdk.startAfter(page.at(-1))] : [];
      page = await readSnapshots(sdk.query(query, ...start, sdk.limit(PAGE_SIZE)));
      snapshots.push(...page);
    } while (page.length === PAGE_SIZE);
    return snapshots;
  }

  /** The document, or null. */
  async function readDocument(collection, id) {
    const snapshot = await runRequest(() => sdk.getDoc(sdk.doc(database, collection, id)));
    return snapshot.exists() ? decodeSnapshot(snapshot) : null;
  }

  async function readDocumentList(request) {
    try {
      const document = await readDocument(request.query.collection, request.params.id);
      return buildDocumentResult(request, document);
    } catch (error) {
      if (error.code === "permission_denied") return buildDocumentResult(request, null);
      throw error;
    }
  }

  return {
    readDocument,

    /** `{ rows, cursor }`. Given an incremental query's `cursor`, only the rows changed since. */
    async readList(request, cursor = null) {
      if (isDocumentRequest(request)) return readDocumentList(request);
      const plans = planQueries(request, { isDelta: cursor !== null });
      const readAtMs = Date.now();
      const snapshotLists = await Promise.all(
        plans.map((plan, planIndex) => readPlan(plan, cursor?.[planIndex])),
      );
      return buildListResult(request.query, snapshotLists, { cursor, readAtMs });
    },

    async readMemberships(userId) {
      const plan = { collection: "memberships", conditions: [["user_id", "==", userId]] };
      const snapshot = await runRequest(() => sdk.getDocs(buildQuery(sdk, database, plan)));
      return snapshot.docs.map(decodeSnapshot);
    },
  };
}
