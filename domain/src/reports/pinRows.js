import { groupBy, keyBy, orderBy, pick } from "es-toolkit";
import { derivePinState } from "../pins/pinState.js";
import { compareText } from "../vocabulary/formatting.js";
import { getDayEnd } from "./reportPeriods.js";

/** The fields of a pin that people set, as opposed to those that its histories decide. */
export const PIN_DETAIL_FIELDS = ["asset_ref", "description", "x", "y", "archived"];

const compareNames = (left, right) => compareText(left.name, right.name);

/** `children` without the archived and those of no parent in `parents`, in their parents' order. */
function listActiveChildren(parents, children, parentField, compare = compareNames) {
  const activeChildren = children.filter((child) => !child.archived).sort(compare);
  const childrenByParent = groupBy(activeChildren, (child) => child[parentField]);
  return parents.flatMap((parent) => childrenByParent[parent.id] ?? []);
}

/**
 * What a report needs besides pins. `sites`, `buildings`, `floors` and `drawings` are in reading
 * order and leave out whatever is archived or inside something archived; `byId` holds everything.
 */
export function buildCatalog({ sites, buildings, floors, drawings, templates }) {
  const compareLevels = (left, right) => left.level - right.level || compareNames(left, right);
  const activeSites = sites.filter((site) => !site.archived).sort(compareNames);
  const activeBuildings = listActiveChildren(activeSites, buildings, "site_id");
  const activeFloors = listActiveChildren(activeBuildings, floors, "building_id", compareLevels);
  const indexById = (documents) => keyBy(documents, (document) => document.id);
  return {
    sites: activeSites,
    buildings: activeBuildings,
    floors: activeFloors,
    drawings: listActiveChildren(activeFloors, drawings, "floor_id"),
    byId: {
      sites: indexById(sites),
      buildings: indexById(buildings),
      floors: indexById(floors),
      drawings: indexById(drawings),
      templates: indexById(templates),
    },
    templatesByFamily: keyBy(
      orderBy(templates, ["version"], ["asc"]),
      (template) => template.template_family_id,
    ),
  };
}

/** `pin` with the names of its location and template. */
export function buildPinRow(catalog, pin) {
  const { sites, buildings, floors, drawings } = catalog.byId;
  return {
    last_history_id: null,
    last_history_at: null,
    ...pin,
    site_name: sites[pin.site_id].name,
    building_name: buildings[pin.building_id].name,
    floor_name: floors[pin.floor_id].name,
    floor_level: floors[pin.floor_id].level,
    drawing_name: drawings[pin.drawing_id].name,
    template_name: catalog.templatesByFamily[pin.template_family_id]?.name ?? "",
  };
}

/** The pins that count in a report, by location and then by asset reference. */
export function listPinRows(catalog, pins) {
  const compareReferences = (left, right) => compareText(left.asset_ref, right.asset_ref);
  return listActiveChildren(catalog.drawings, pins, "drawing_id", compareReferences).map((pin) =>
    buildPinRow(catalog, pin),
  );
}

export function formatPinLocation(row) {
  return [row.site_name, row.building_name, row.floor_name].join(" › ");
}

/**
 * Each pin's histories by its id, latest first and a correction before its original. It leaves out
 * those after the date `asAt`, if given, and any that the server has yet to apply.
 */
export function groupHistoriesByPin(histories, { asAt, timeZone } = {}) {
  const endAt = asAt && getDayEnd(asAt, timeZone);
  const appliedHistories = histories.filter(
    (history) => history.effective_at && (!endAt || history.effective_at < endAt),
  );
  return groupBy(
    orderBy(appliedHistories, ["effective_at", "received_at"], ["desc", "desc"]),
    (history) => history.pin_id,
  );
}

/**
 * The pins as they stood at the end of the date `asAt`. `historiesByPin` ends on that date, and
 * `laterEvents` are the changes to pins since.
 */
export function rewindPins(pins, { asAt, timeZone, historiesByPin, laterEvents }) {
  const endAt = getDayEnd(asAt, timeZone);
  const eventsByPin = groupBy(orderBy(laterEvents, ["sequence"], ["desc"]), ({ pin_id }) => pin_id);
  return pins
    .filter((pin) => pin.created_at < endAt || pin.id in historiesByPin)
    .map((pin) =>
      Object.assign(
        { ...pin },
        ...(eventsByPin[pin.id] ?? []).map((event) => pick(event.before ?? {}, PIN_DETAIL_FIELDS)),
        derivePinState(historiesByPin[pin.id] ?? [], timeZone),
      ),
    );
}
