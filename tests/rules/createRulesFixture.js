import { mapValues, omit } from "es-toolkit";
import * as builders from "../support/documentBuilders.js";
import { seedDocuments } from "./rulesEnvironment.js";

function buildActors(company, otherCompany, site, drawing) {
  const onSite = { site_ids: [site.id] };
  const granted = { role: "operative", permissions: onSite, drawing_ids: [drawing.id] };
  const members = {
    removedMember: granted,
    guest: { role: "guest", permissions: onSite, access_ends_at: builders.getInstantInDays(1) },
    endedGuest: {
      role: "guest",
      permissions: onSite,
      access_ends_at: builders.getInstantInDays(-1),
    },
    offSiteGuest: { role: "guest" },
    operative: granted,
    restrictedOperative: {
      ...granted,
      permissions: { ...onSite, can_view_docs: false, can_edit_pins: false },
    },
    ungrantedOperative: { role: "operative", permissions: onSite },
    siteAdmin: { role: "site_admin", permissions: onSite },
    offSiteAdmin: { role: "site_admin" },
    companyAdmin: { role: "company_admin" },
  };
  return {
    signedOut: { user_id: null },
    otherCompanyAdmin: builders.buildMembership(otherCompany, { role: "company_admin" }),
    ...mapValues(members, (overrides) => builders.buildMembership(company, overrides)),
  };
}

/**
 * A stored company with one drawing and pin, every kind of actor, and a `colleague` who is none of
 * them. `options.company` and `options.drawing` override those documents' fields.
 */
export async function createRulesFixture(options = {}) {
  const company = builders.buildCompany(options.company);
  const otherCompany = builders.buildCompany();
  const site = builders.buildSite(company);
  const floor = builders.buildFloor(builders.buildBuilding(site));
  const drawing = builders.buildDrawing(floor, options.drawing);
  const template = builders.buildTemplate(company);
  const colleague = builders.buildMembership(company);
  const pin = builders.buildPin({ drawing, template, author: colleague });
  const actors = buildActors(company, otherCompany, site, drawing);

  await seedDocuments({
    companies: [company, otherCompany],
    memberships: [colleague, ...Object.values(omit(actors, ["signedOut", "removedMember"]))],
    sites: [site],
    drawings: [drawing],
    templates: [template],
    pins: [pin],
  });
  return { company, site, drawing, template, pin, colleague, actors };
}
