import { assertPermitted, canManageSite } from "@threadmark/domain";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";

/** A location is a site, building, floor or drawing. Throws unless the caller manages its site. */
export async function readManagedLocation(context, collection, id) {
  const location = await readCompanyDocument(context, collection, id);
  assertPermitted(canManageSite(context.membership, location), `manage site "${location.site_id}"`);
  return location;
}
