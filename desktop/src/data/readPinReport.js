import { getScopeName } from "@threadmark/domain";
import { describeExport } from "./describeExport.js";
import { readPinRecord } from "./readPinRecord.js";

/** One pin's whole record in the shape of `readComplianceReport`, without the summary. */
export async function readPinReport(context, { pinId, asAt }) {
  const { catalog, record } = await readPinRecord(context, { pinId, asAt });
  return {
    ...describeExport(context.session, asAt),
    catalog,
    isPinRecord: true,
    scopeName: `${record.row.asset_ref}, ${getScopeName(catalog, record.row)}`,
    records: [{ number: 1, ...record }],
  };
}
