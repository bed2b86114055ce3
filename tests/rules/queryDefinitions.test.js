import {
  listClientPlans,
  QUERY_DEFINITIONS,
  SAMPLE_MEMBERS,
} from "@threadmark/dev/indexes/listClientPlans.js";
import { canRunPlan, seedDocuments } from "./rulesEnvironment.js";

const CURSOR = { seconds: 1, nanoseconds: 0, id: "first" };

// Rules judge a query that names an `id` by that document, and refuse it when there is none.
const RECORD = {
  id: "record-0",
  company_id: "company",
  site_id: "site-0",
  drawing_id: "drawing-0",
};

beforeAll(() =>
  seedDocuments({
    memberships: SAMPLE_MEMBERS,
    pins: [RECORD],
    tasks: [{ ...RECORD, created_by: "operative", assignee_id: "operative" }],
  }),
);

test.each(QUERY_DEFINITIONS)("rules accept every plan of $name", async (query) => {
  const cases = listClientPlans(query);

  const results = await Promise.all(
    cases.map(({ membership, plan, isDelta }) => canRunPlan(membership, plan, isDelta && CURSOR)),
  );

  expect(cases).not.toEqual([]);
  expect(cases.filter((_case, index) => !results[index])).toEqual([]);
});
