import {
  categoryDocumentsQuery,
  documentsQuery,
  firstExpiringDocumentsQuery,
} from "@threadmark/api";
import { readStoredDocuments } from "./readStoredDocuments.js";

const MEMBERSHIP = { company_id: "company" };
const PERMIT = {
  id: "permit",
  company_id: "company",
  category: "permit",
  archived: false,
  expiry_date: "2027-06-01",
};
const RAMS = { ...PERMIT, id: "rams", category: "rams", expiry_date: null };
const LIBRARY = { query: documentsQuery, params: {}, rows: [PERMIT, RAMS] };

const buildPermitList = (rows) => ({
  query: categoryDocumentsQuery,
  params: { category: "permit" },
  rows,
});

/** `storedLists` are in the order of their refresh, and each has a different query. */
function readDocuments(...storedLists) {
  const findIndex = (query) => storedLists.findIndex((list) => list.query === query);
  const lists = {
    listStoredParams: async (query) =>
      storedLists.filter((list) => list.query === query).map(({ params }) => params),
    read: async (query) => storedLists[findIndex(query)].rows,
    readRefreshTime: async (query) => `2027-01-0${findIndex(query) + 1}T00:00:00.000Z`,
  };
  return readStoredDocuments(lists, MEMBERSHIP);
}

test("the latest copy of a document is kept", async () => {
  const renamedPermit = { ...PERMIT, title: "Roof permit" };

  expect(await readDocuments(LIBRARY, buildPermitList([renamedPermit]))).toEqual([
    renamedPermit,
    RAMS,
  ]);
});

test("a document that has left its folder is dropped from earlier lists", async () => {
  expect(await readDocuments(LIBRARY, buildPermitList([]))).toEqual([RAMS]);
});

test("an earlier list drops nothing from a later one", async () => {
  expect(await readDocuments(buildPermitList([]), LIBRARY)).toEqual([PERMIT, RAMS]);
});

test("a list with a limit drops nothing", async () => {
  const limitedList = { query: firstExpiringDocumentsQuery, params: {}, rows: [] };

  expect(await readDocuments(LIBRARY, limitedList)).toEqual([PERMIT, RAMS]);
});
