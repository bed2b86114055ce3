import { sum } from "es-toolkit";
import * as sdk from "firebase/firestore/lite";
import { runRequest } from "../runRequest.js";
import { buildQuery } from "./buildQuery.js";
import { planQueries } from "./queryPlans.js";

/** Count aggregations. Firestore bills each plan one read for every 1,000 documents or fewer. */
export function createCounter(database) {
  async function countPlan(plan) {
    const snapshot = await runRequest(() => sdk.getCount(buildQuery(sdk, database, plan)));
    return snapshot.data().count;
  }

  return {
    /** The length of a list. Only for a collection whose read filters never overlap. */
    countList: async (request) => sum(await Promise.all(planQueries(request).map(countPlan))),
  };
}
