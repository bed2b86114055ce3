import {
  listClientPlans,
  QUERY_DEFINITIONS,
  SAMPLE_MEMBERS,
} from "@threadmark/dev/indexes/listClientPlans.js";
import { canRunPlan, seedDocuments } from "./rulesEnvironment.js";

const CURSOR = { seconds: 1, nanoseconds: 0, id: "first" };

beforeAll(() => seedDocuments({ memberships: SAMPLE_MEMBERS }));

test.each(QUERY_DEFINITIONS)("rules accept every plan of $name", async (query) => {
  const cases = listClientPlans(query);

  const results = await Promise.all(
    cases.map(({ membership, plan, isDelta }) => canRunPlan(membership, plan, isDelta && CURSOR)),
  );

  expect(cases).not.toEqual([]);
  expect(cases.filter((_case, index) => !results[index])).toEqual([]);
});
