import { getScope } from "@threadmark/domain";
import { runTransaction } from "@threadmark/functions/src/platform/documentStore.js";
import { priceHistory } from "@threadmark/functions/src/rates/priceHistory.js";
import { buildRateDocument } from "@threadmark/functions/src/rates/rateDocuments.js";
import { kebabCase } from "es-toolkit";
import { RATE_SCHEDULE } from "../rateSchedule.js";

// Quantities by rate code, for each template's histories.
const QUANTITIES_BY_TEMPLATE_NAME = {
  "Routine door check": { "FD-100": "1" },
  "Full door survey": { "FD-110": "1" },
  "Door repair record": { "FD-200": "1", "FD-220": "1", "FD-210": "5.1" },
  "Fire stopping inspection": { "FS-100": "1" },
  "Fire stopping repair record": { "FS-200": "2", "FS-230": "1" },
};
const NO_ACCESS_QUANTITIES = { "GE-110": "1" };
const SEAL_REPAIR_LINKS = [
  { rate_code: "FS-200", quantity: null, field_key: "sides_sealed" },
  { rate_code: "FS-230", quantity: null, field_key: "collar_count" },
];

const getRateId = (companyId, code) => `${companyId}-${kebabCase(code)}`;

function buildRates(company) {
  return RATE_SCHEDULE.map(([code, description, unit, unit_price]) => ({
    id: getRateId(company.id, code),
    ...buildRateDocument(company, { code, description, unit, unit_price }, 0),
  }));
}

function getQuantities({ outcome, template_name }) {
  return outcome === "no_access"
    ? NO_ACCESS_QUANTITIES
    : QUANTITIES_BY_TEMPLATE_NAME[template_name];
}

function buildHistoryPrice(seed, history) {
  const author = { company_id: history.company_id, user_id: history.created_by };
  return {
    id: history.id,
    ...getScope(history),
    ...seed.buildOwnerFields(author, history.created_at),
    pin_id: history.pin_id,
    rate_lines: Object.entries(getQuantities(history)).map(([code, quantity]) => ({
      rate_id: getRateId(history.company_id, code),
      quantity,
    })),
  };
}

function publishRateLinks(seed, templateName, rate_links) {
  const template = seed.getTemplate(templateName);
  const input = {
    template_family_id: template.template_family_id,
    expected_version: template.version,
    template: { ...template, rate_links },
  };
  return seed.runCommand(
    seed.members.companyAdmin,
    "publishTemplate",
    input,
    seed.getInstant(-1, "16:20"),
  );
}

export default async function seedRates(seed) {
  const company = seed.companies.northgate;
  await seed.writeDocuments("rates", buildRates(company));

  const histories = seed.histories.filter(
    (history) => history.company_id === company.id && getQuantities(history),
  );
  await seed.writeDocuments(
    "historyPrices",
    histories.map((history) => buildHistoryPrice(seed, history)),
  );
  await runTransaction((store) =>
    Promise.all(histories.map((history) => priceHistory({ store }, history))),
  );

  await publishRateLinks(seed, "Fire stopping repair record", SEAL_REPAIR_LINKS);
  await publishRateLinks(seed, "Routine door check", [{ rate_code: "FD-100", quantity: "1" }]);
}
