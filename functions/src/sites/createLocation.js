import {
  AppError,
  assertPermitted,
  buildingSchema,
  floorSchema,
  getScope,
  idSchema,
  isAdmin,
  isCompanyAdmin,
  SITE_LEVELS,
  siteSchema,
} from "@threadmark/domain";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { createPinSummary } from "../pins/createPinSummary.js";
import { assertNameIsFree } from "./assertNameIsFree.js";
import { readManagedLocation } from "./readManagedLocation.js";

async function addLocation(context, collection, { id, scope, details }) {
  const location = { id, ...scope, ...details, archived: false };
  await assertNameIsFree(context.store, collection, location);
  context.store.create(collection, id, location);
  const action = `${SITE_LEVELS[collection].entity}.created`;
  writeAuditEvent(context, {
    action,
    collection,
    document: location,
    label: details.name,
    after: details,
  });
  return location;
}

async function readParent(context, collection, id) {
  const parent = await readManagedLocation(context, collection, id);
  if (parent.archived) throw new AppError("parent_archived", `${collection}/${id} is archived`);
  return parent;
}

function grantSiteToCaller(context, siteId) {
  const { membership } = context;
  const site_ids = [...membership.permissions.site_ids, siteId];
  updateAuditedDocument(context, {
    action: "membership.updated",
    collection: "memberships",
    document: membership,
    label: membership.display_name,
    changes: { permissions: { ...membership.permissions, site_ids } },
  });
}

export const createSite = {
  schema: siteSchema,
  async run(context, details) {
    assertPermitted(isAdmin(context.membership), "create a site");
    const id = context.store.createId();
    const scope = { company_id: context.company.id, site_id: id };
    createPinSummary(
      context.store,
      "site",
      await addLocation(context, "sites", { id, scope, details }),
    );
    if (!isCompanyAdmin(context.membership)) grantSiteToCaller(context, id);
    return { id };
  },
};

export const createBuilding = {
  schema: buildingSchema.extend({ site_id: idSchema }),
  async run(context, { site_id, ...details }) {
    const scope = getScope(await readParent(context, "sites", site_id));
    const id = context.store.createId();
    await addLocation(context, "buildings", { id, scope, details });
    return { id };
  },
};

export const createFloor = {
  schema: floorSchema.extend({ building_id: idSchema }),
  async run(context, { building_id, ...details }) {
    const scope = { ...getScope(await readParent(context, "buildings", building_id)), building_id };
    const id = context.store.createId();
    await addLocation(context, "floors", { id, scope, details });
    return { id };
  },
};
