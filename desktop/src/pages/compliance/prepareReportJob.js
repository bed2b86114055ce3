import { readComplianceReport } from "../../data/readComplianceReport.js";

/** The job for `startExport` that writes the compliance report in `options.format`. */
export async function prepareReportJob(context, filters, options) {
  const report = await readComplianceReport(context, filters, options);
  const name = `Compliance report ${report.reportDate} ${report.scopeName}`;
  return { kind: options.format, name, data: report };
}
