import {
  buildCatalog,
  calculateHash,
  derivePinState,
  listPinRows,
  summarizePinRows,
} from "@threadmark/domain";
import { keyBy, range } from "es-toolkit";
import fs from "node:fs";
import * as builders from "./documentBuilders.js";

const PINS_PER_DRAWING = 50;
const FONT_DIRECTORY = "node_modules/@expo-google-fonts/inter";
const CHECK_LABELS = [
  "Closes fully",
  "Seals are continuous",
  "Hinges are secure",
  "Leaf and frame are undamaged",
  "Correct signs are fitted",
];

const REPORT_TEMPLATE_FIELDS = [
  ...CHECK_LABELS.map((label, index) => ({ key: `check_${index}`, label, type: "check" })),
  { key: "gap", label: "Head gap", type: "number", unit: "mm", min: "2", max: "4" },
  { key: "fitted", label: "Fitted on", type: "date" },
  { key: "notes", label: "Notes", type: "text" },
  { key: "signature", label: "Inspector's signature", type: "signature" },
];

export function readReportFonts() {
  return {
    regular: fs.readFileSync(`${FONT_DIRECTORY}/400Regular/Inter_400Regular.ttf`),
    bold: fs.readFileSync(`${FONT_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf`),
  };
}

function buildAnswers(index) {
  return {
    ...Object.fromEntries(CHECK_LABELS.map((_, checkIndex) => [`check_${checkIndex}`, "pass"])),
    gap: `3.${index % 10}`,
    fitted: "2019-03-08",
    notes: `Door ${index} was checked from both sides. The closer was adjusted and the leaf latches.`,
    signature: [`M20 200L${100 + (index % 300)} 40L420 180L580 60`],
  };
}

/**
 * What `readComplianceReport` gives for `pinCount` pins with one history each, built with no server.
 * `answers` override each history's, and `media` each photo's fields.
 */
export function buildReportData({
  pinCount = 1,
  photoCount = 0,
  answers,
  media,
  templateName = "Routine door check",
} = {}) {
  const company = builders.buildCompany();
  const author = builders.buildMembership(company);
  const site = builders.buildSite(company);
  const building = builders.buildBuilding(site);
  const floors = range(Math.ceil(pinCount / PINS_PER_DRAWING)).map((level) =>
    builders.buildFloor(building, { level, name: `Floor ${level}` }),
  );
  const drawings = floors.map((floor) => builders.buildDrawing(floor));
  const template = builders.buildTemplate(company, {
    name: templateName,
    fields: REPORT_TEMPLATE_FIELDS,
  });
  const catalog = buildCatalog({
    sites: [site],
    buildings: [building],
    floors,
    drawings,
    templates: [template],
  });

  const inspections = range(pinCount).map((index) => {
    const drawing = drawings[Math.floor(index / PINS_PER_DRAWING)];
    const pin = builders.buildPin(
      { drawing, template, author },
      {
        asset_ref: `FD-${index + 1}`,
        x: (1 + (index % 10)) / 11,
        y: (1 + (index % 7)) / 8,
        chain_length: 2,
        chain_hash: calculateHash(index),
      },
    );
    const history = builders.buildHistory(
      { pin, template, author },
      {
        answers: { ...buildAnswers(index), ...answers },
        created_by_name: "Zoë Łukasiewicz",
        effective_at: "2027-06-08T09:24:00.000Z",
        frequency_days: template.frequency_days,
      },
    );
    history.media = range(photoCount).map(() =>
      builders.buildMedia(history, { upload_state: "uploaded", ...media }),
    );
    history.media_ids = history.media.map(({ id }) => id);
    return { pin: { ...pin, ...derivePinState([history], company.time_zone) }, history };
  });

  const inspectionsByPin = keyBy(inspections, ({ pin }) => pin.id);
  const rows = listPinRows(
    catalog,
    inspections.map(({ pin }) => pin),
  );
  const reportDate = "2027-06-10";
  return {
    catalog,
    reportDate,
    timeZone: company.time_zone,
    scopeName: building.name,
    companyName: company.name,
    authorName: author.display_name,
    createdAt: `${reportDate}T12:00:00.000Z`,
    filterLines: [{ label: "Site", text: site.name }],
    summary: summarizePinRows(rows, reportDate),
    records: rows.map((row, index) => ({
      number: index + 1,
      row,
      histories: [inspectionsByPin[row.id].history],
    })),
  };
}
