/** Who exported a report and when, and the date whose position it shows. */
export function describeExport({ company, membership, timeZone, today }, asAt) {
  return {
    timeZone,
    reportDate: asAt ?? today,
    companyName: company.name,
    authorName: membership.display_name,
    createdAt: new Date().toISOString(),
  };
}
