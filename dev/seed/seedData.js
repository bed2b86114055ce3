import { buildCorridorLayout } from "./plans/buildCorridorLayout.js";
import { buildTowerLayout } from "./plans/buildTowerLayout.js";

export const COMPANIES = {
  northgate: { name: "Northgate Fire Services", extended_timesheets: true, credits: 12 },
  pennine: { name: "Pennine Housing Trust", credits: 0 },
  empty: { name: "Harbourside Surveys", credits: 1 },
  lapsed: { name: "Castlegate Maintenance", subscription_status: "lapsed", credits: 0 },
};

function buildTowerFloor(level, options) {
  return { level, layout: buildTowerLayout(level), ...options };
}

function buildCorridorFloor(level, roomNames, options) {
  return { level, layout: buildCorridorLayout(roomNames), ...options };
}

// A floor with a `layout` has a drawing. `timelines` maps a pin's number on that drawing (doors 1
// to 7, fire stopping 8, damper 9) to a name in pinTimelines.js; other pins are "compliant".
export const SITES = {
  riverside: {
    company: "northgate",
    name: "Riverside Estate",
    address: "Navigation Walk, Leeds",
    buildings: {
      "Alder House": [
        buildTowerFloor(1, { timelines: { 6: "remedied" } }),
        buildTowerFloor(2, { timelines: { 3: "defect", 5: "remedied", 8: "defect" } }),
        buildTowerFloor(3),
        buildTowerFloor(4, {
          timelines: { 2: "defect", 4: "overdue", 5: "dueSoon", 6: "remedied", 7: "uninspected" },
        }),
        buildTowerFloor(5, { timelines: { 1: "noAccess", 3: "corrected", 9: "dueSoon" } }),
        buildTowerFloor(6, { timelines: { 8: "remedied", 9: "defect" } }),
        buildTowerFloor(7, { timelines: { 2: "dueSoon", 9: "overdue" }, expiresInDays: 3 }),
        buildTowerFloor(8, { timelines: { 8: "uninspected", 9: "uninspected" } }),
        { level: 9, name: "Roof" },
      ],
      "Birch Court": [
        buildTowerFloor(1, { timelines: { 4: "defect" } }),
        buildTowerFloor(2, { timelines: { 1: "overdue" }, expiresInDays: -6 }),
      ],
    },
  },
  school: {
    company: "northgate",
    name: "Moorfield Primary School",
    address: "Moorfield Lane, Bradford",
    buildings: {
      "Main block": [
        buildCorridorFloor(0, ["Reception", "Year 1", "Year 2", "Library", "Staff room"], {
          timelines: { 6: "remedied", 8: "defect" },
        }),
        buildCorridorFloor(1, ["Year 3", "Year 4", "Year 5", "Year 6", "Art room"], {
          timelines: { 1: "dueSoon", 2: "dueSoon" },
        }),
      ],
    },
  },
  offices: {
    company: "northgate",
    name: "Foundry Wharf Offices",
    address: "Foundry Wharf, Sheffield",
    buildings: {
      "North wing": [
        buildCorridorFloor(1, ["Suite 1", "Suite 2", "Suite 3", "Boardroom", "Canteen"], {
          timelines: { 5: "uninspected", 6: "uninspected", 7: "uninspected", 9: "uninspected" },
        }),
      ],
    },
  },
  careHome: {
    company: "northgate",
    name: "Larchfield Care Home",
    address: "Larchfield Road, Harrogate",
    buildings: { "Garden wing": [{ level: 0 }] },
  },
  pennine: {
    company: "pennine",
    name: "Calder View",
    address: "Mill Bank, Halifax",
    buildings: { "Calder Tower": [buildTowerFloor(1, { timelines: { 5: "defect" } })] },
  },
  lapsed: {
    company: "lapsed",
    name: "Castlegate Mews",
    address: "Castlegate, York",
    buildings: { "Block A": [buildTowerFloor(1)] },
  },
};

// The key is the member's name in `seed.members`, and their login's unless `login` names another.
// An operative is granted every drawing of their sites, unless `hasDrawings` is false.
export const MEMBERS = {
  companyAdmin: { company: "northgate", role: "company_admin", sites: [] },
  siteAdmin: { company: "northgate", role: "site_admin", sites: ["riverside", "school"] },
  operative: { company: "northgate", role: "operative", sites: ["riverside", "school", "offices"] },
  secondOperative: { company: "northgate", role: "operative", sites: ["riverside", "school"] },
  newOperative: {
    company: "northgate",
    role: "operative",
    sites: ["riverside"],
    hasDrawings: false,
  },
  guest: { company: "northgate", role: "guest", sites: ["riverside"] },
  consultant: { company: "northgate", role: "site_admin", sites: ["offices", "careHome"] },
  pennineAdmin: { login: "consultant", company: "pennine", role: "company_admin", sites: [] },
  emptyAdmin: { company: "empty", role: "company_admin", sites: [] },
  lapsedAdmin: { company: "lapsed", role: "company_admin", sites: [] },
};
