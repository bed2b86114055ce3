import { buildRateDocument } from "@threadmark/functions/src/rates/rateDocuments.js";
import { randomUUID } from "node:crypto";
import { writeDocument } from "./emulatorClient.js";

export const BATT_RATE = {
  code: "FS-001",
  description: "Batt and mastic, up to 0.25 m²",
  unit: "each",
  unit_price: "45.50",
};

export const COLLAR_RATE = {
  code: "FS-002",
  description: "Intumescent collar, 110 mm",
  unit: "each",
  unit_price: "12.25",
};

export function createRate(company, values) {
  const rate = { ...buildRateDocument(company, values, 0), ...values, id: randomUUID() };
  return writeDocument("rates", rate);
}

/** A CSV file's bytes: the usual header, then `lines`. */
export function buildRateCsv(lines) {
  return Buffer.from(["Code,Description,Unit,Rate", ...lines].join("\r\n"));
}

export function buildRateCsvLines(count, unitPrice = "10.00") {
  return Array.from({ length: count }, (_, index) => `R${index},Work ${index},each,${unitPrice}`);
}
