import * as queries from "@threadmark/api";
import {
  createHistorySelector,
  describeReportFilters,
  filterPinRows,
  getScopeName,
  groupHistoriesByPin,
  hasHistoryFilter,
  summarizePinRows,
} from "@threadmark/domain";
import { groupBy, keyBy } from "es-toolkit";
import { describeExport } from "./describeExport.js";
import {
  attachMedia,
  readPinDocuments,
  readPinHistories,
  readPinMedia,
} from "./readPinDocuments.js";
import { readPinRows } from "./readPinRows.js";
import { sortRows } from "./sortRows.js";

const listHistories = (historiesByPin) => Object.values(historiesByPin ?? {}).flat();

function readPrices(readList, pins) {
  return readPinDocuments(readList, pins, { buildingQuery: queries.buildingPricesQuery });
}

async function readRowHistories(readList, rows, { needsOnlyLatest }) {
  const histories = needsOnlyLatest
    ? readPinDocuments(readList, rows, { buildingQuery: queries.buildingLatestHistoriesQuery })
    : readPinHistories(readList, rows);
  return groupHistoriesByPin(await histories);
}

/**
 * Everything that an export of the filtered pins prints, as plain data for the worker. Each of its
 * `records` is `{ number, row, histories }`, and each history has its `media` and `price`.
 */
export async function readComplianceReport({ readList, session }, filters, options) {
  const exportDetails = describeExport(session, filters.as_at);
  const { timeZone, reportDate } = exportDetails;
  const { format, isLatestOnly = false, withPrices = false } = options;
  const withHistories = hasHistoryFilter(filters);
  const { catalog, ...scope } = await readPinRows(readList, {
    ...filters,
    withHistories,
    timeZone,
  });
  const rows = sortRows(
    filterPinRows(scope.rows, filters, { ...scope, reportDate, timeZone }),
    filters.sort,
  );
  const [historiesByPin, mediaItems, prices] = await Promise.all([
    scope.historiesByPin ?? readRowHistories(readList, rows, { needsOnlyLatest: format === "csv" }),
    format === "pdf" ? readPinMedia(readList, rows) : [],
    withPrices ? readPrices(readList, rows) : [],
  ]);

  const mediaByPin = groupBy(mediaItems, (media) => media.pin_id);
  const pricesById = keyBy(prices, (price) => price.id);
  const selectHistories = createHistorySelector(filters, { timeZone, isLatestOnly });
  const listRecordHistories = (row) =>
    attachMedia(selectHistories(row, historiesByPin[row.id] ?? []), mediaByPin[row.id] ?? []).map(
      (history) => ({ ...history, price: pricesById[history.id] ?? null }),
    );
  const personHistory = listHistories(scope.historiesByPin).find(
    (history) => history.created_by === filters.person_id,
  );

  return {
    ...exportDetails,
    catalog,
    scopeName: getScopeName(catalog, filters),
    filterLines: [
      ...describeReportFilters(filters, { catalog, personName: personHistory?.created_by_name }),
      ...(isLatestOnly ? [{ label: "Histories", text: "Latest only" }] : []),
    ],
    summary: summarizePinRows(rows, reportDate),
    records: rows.map((row, index) => ({
      number: index + 1,
      row,
      histories: listRecordHistories(row),
    })),
  };
}
