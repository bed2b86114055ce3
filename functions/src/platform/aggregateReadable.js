import { listAccessConditions } from "@threadmark/domain";
import { sum } from "es-toolkit";
import { AggregateField } from "firebase-admin/firestore";
import { getDatabase } from "./firebaseAdmin.js";

// Firestore bills an aggregation as one read for each 1,000 documents. These are for collections
// whose read filters do not overlap, since a document that matched two would count twice.

async function aggregateReadable(membership, collection, values, aggregateField) {
  const ownConditions = Object.entries({ company_id: membership.company_id, ...values }).map(
    ([field, value]) => [field, "==", value],
  );
  const totals = listAccessConditions(membership, collection, ownConditions).map(
    async (accessConditions) => {
      let query = getDatabase().collection(collection);
      for (const condition of [...ownConditions, ...accessConditions]) {
        query = query.where(...condition);
      }
      return (await query.aggregate({ total: aggregateField }).get()).data().total;
    },
  );
  return sum(await Promise.all(totals));
}

/** The number of documents that the member may read and whose fields equal `values`. */
export function countReadable(membership, collection, values) {
  return aggregateReadable(membership, collection, values, AggregateField.count());
}

/** The sum of `field` over the documents that the member may read. It needs a composite index. */
export function sumReadable(membership, collection, field) {
  return aggregateReadable(membership, collection, {}, AggregateField.sum(field));
}
