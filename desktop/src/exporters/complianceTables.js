import {
  DISCIPLINE_LABELS,
  formatAnswer,
  formatDate,
  formatDateTime,
  getCountedHistories,
  isCalendarDate,
  isDecimalString,
  isPinOverdue,
  listFindings,
  listHistoryNotes,
  OUTCOME_LABELS,
  PIN_STATUS_LABELS,
} from "@threadmark/domain";
import { groupBy, orderBy, uniq, uniqBy } from "es-toolkit";
import { buildTable, listLocationColumns } from "./buildTable.js";

// Every item of these tables is `{ row, history, template }`; a pin with no history has only `row`.

const formatBoolean = (value) => (value ? "Yes" : "No");
const getFieldId = (field) => `${field.key}:${field.type}:${field.unit ?? ""}`;

function listItemFindings({ history, template }) {
  return template ? listFindings(template, history.answers).join("; ") : null;
}

function listPinColumns(reportDate) {
  return [
    ...listLocationColumns(({ row }) => row),
    ["Drawing", "text", ({ row }) => row.drawing_name],
    ["Discipline", "text", ({ row }) => DISCIPLINE_LABELS[row.discipline]],
    ["Template", "text", ({ row }) => row.template_name],
    ["Status", "text", ({ row }) => PIN_STATUS_LABELS[row.status]],
    ["Overdue", "text", ({ row }) => formatBoolean(isPinOverdue(row, reportDate))],
    ["Next due", "date", ({ row }) => row.next_due],
    ["Last history", "instant", ({ row }) => row.last_history_at],
    ["Inspector", "text", ({ history }) => history?.created_by_name],
    ["Findings", "text", listItemFindings],
    ["Chain hash", "text", ({ row }) => row.chain_hash],
  ];
}

/** A number or date column is typed unless an answer that the server rejected would not fit it. */
function getAnswerType(field, values) {
  if (field.type === "number" && values.every(isDecimalString)) return "number";
  return field.type === "date" && values.every(isCalendarDate) ? "date" : "text";
}

/** A column for each question of the template versions in `items`, which are of one family. */
function listAnswerColumns(items, headerPrefix = "") {
  const templates = orderBy(uniq(items.map((item) => item.template)), ["version"], ["desc"]);
  const fields = uniqBy(
    templates.flatMap((template) => template.fields),
    getFieldId,
  );
  return fields
    .filter((field) => field.type !== "section")
    .map((field) => {
      const askingTemplates = new Set(
        templates.filter(({ fields }) => fields.map(getFieldId).includes(getFieldId(field))),
      );
      const getAnswer = ({ history, template }) =>
        askingTemplates.has(template) ? (history.answers[field.key] ?? null) : null;
      const type = getAnswerType(
        field,
        items.map(getAnswer).filter((value) => value !== null),
      );
      return [
        `${headerPrefix}${field.label}${field.unit ? ` (${field.unit})` : ""}`,
        type,
        type === "text" ? (item) => formatAnswer(field, getAnswer(item)) : getAnswer,
      ];
    });
}

function listFamilyGroups(items, catalog) {
  const itemsWithTemplate = items.filter((item) => item.template);
  return Object.entries(groupBy(itemsWithTemplate, (item) => item.template.template_family_id)).map(
    ([familyId, familyItems]) => ({ name: catalog.templatesByFamily[familyId].name, familyItems }),
  );
}

function listPinItems({ records, catalog }) {
  return records.map(({ row, histories }) => {
    const history = histories.find(({ id }) => id === row.last_history_id);
    return { row, history, template: catalog.byId.templates[history?.template_id] };
  });
}

function listHistoryItems({ records, catalog }) {
  return records.flatMap(({ row, histories }) => {
    const countedHistories = getCountedHistories(histories);
    return histories.map((history) => {
      const template = catalog.byId.templates[history.template_id];
      const notes = listHistoryNotes(history, histories, template);
      return { row, history, template, notes, isCounted: countedHistories.includes(history) };
    });
  });
}

const HISTORY_COLUMNS = [
  ...listLocationColumns(({ row }) => row),
  ["Inspected", "instant", ({ history }) => history.effective_at],
  ["Submitted", "instant", ({ history }) => history.created_at],
  ["Inspector", "text", ({ history }) => history.created_by_name],
  ["Outcome", "text", ({ history }) => OUTCOME_LABELS[history.outcome]],
  ["Counts", "text", ({ isCounted }) => formatBoolean(isCounted)],
  ["Notes", "text", ({ notes }) => notes.join(" ")],
  ["Template version", "number", ({ history }) => history.template_version],
  ["Photos and videos", "number", ({ history }) => history.media_ids.length],
];

function buildAboutTable(report) {
  const lines = [
    { label: "Company", text: report.companyName },
    { label: "Position at", text: formatDate(report.reportDate) },
    ...report.filterLines,
    { label: "Exported by", text: report.authorName },
    { label: "Exported", text: formatDateTime(report.createdAt, report.timeZone) },
    { label: "Time zone", text: report.timeZone },
  ];
  const columns = [
    ["About this export", "text", (line) => line.label],
    ["Value", "text", (line) => line.text],
  ];
  return buildTable("About", columns, lines);
}

/** A row for each pin, with the answers of the history that sets its status. */
export function buildComplianceCsvTable(report) {
  const items = listPinItems(report);
  const answerColumns = listFamilyGroups(items, report.catalog).flatMap(({ name, familyItems }) =>
    listAnswerColumns(familyItems, `${name}: `),
  );
  const columns = [...listPinColumns(report.reportDate), ...answerColumns];
  return buildTable("Pins", columns, items, report.timeZone);
}

/** The pins, a table of histories for each template, and the filters. */
export function buildComplianceSheets(report) {
  const { catalog, reportDate, timeZone } = report;
  const historyItems = listHistoryItems(report);
  const itemsWithoutTemplate = historyItems.filter((item) => !item.template);
  return [
    buildTable("Pins", listPinColumns(reportDate), listPinItems(report), timeZone),
    ...listFamilyGroups(historyItems, catalog).map(({ name, familyItems }) =>
      buildTable(
        name,
        [...HISTORY_COLUMNS, ...listAnswerColumns(familyItems)],
        familyItems,
        timeZone,
      ),
    ),
    ...(itemsWithoutTemplate.length > 0
      ? [buildTable("Unknown template", HISTORY_COLUMNS, itemsWithoutTemplate, timeZone)]
      : []),
    buildAboutTable(report),
  ];
}
