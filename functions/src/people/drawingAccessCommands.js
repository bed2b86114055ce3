import {
  AppError,
  assertPermitted,
  canManageSite,
  canReadDrawing,
  canReadSite,
  drawingAccessSchema,
  isCompanyAdmin,
  isDrawingInUse,
  MAX_DRAWINGS_PER_MEMBER,
} from "@threadmark/domain";
import { difference, pickBy } from "es-toolkit";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";
import { readMember } from "./memberRecords.js";

const getGrantId = (drawing, member) => `${drawing.id}_${member.user_id}`;
const getIds = (drawings) => drawings.map((drawing) => drawing.id);

async function readMemberAndDrawings(context, { user_id, ...scope }) {
  assertPermitted(canManageSite(context.membership, scope), "manage drawing access on this site");
  const [member, drawings] = await Promise.all([
    readMember(context, user_id),
    context.store.list("drawings", { company_id: context.company.id, ...pickBy(scope, Boolean) }),
    readCompanyDocument(context, "sites", scope.site_id),
  ]);
  if (member.role !== "operative") {
    throw new AppError("member_not_operative", `"${member.id}" has role "${member.role}"`, {
      name: member.display_name,
    });
  }
  return { member, drawings };
}

/** Keeps `drawing_ids` within `site_ids`, which only a company admin may change. */
function addMemberToSite(context, member, siteId) {
  if (!isCompanyAdmin(context.membership)) {
    throw new AppError("member_not_on_site", `"${member.id}" lacks site "${siteId}"`, {
      name: member.display_name,
    });
  }
  const { permissions } = member;
  updateAuditedDocument(context, {
    action: "member.updated",
    collection: "memberships",
    document: member,
    label: member.display_name,
    changes: { permissions: { ...permissions, site_ids: [...permissions.site_ids, siteId] } },
  });
}

function buildAccessEvent(action, member, { site_id, drawing_id }) {
  const document = { id: member.id, site_id, drawing_id };
  return { action, collection: "memberships", document, label: member.display_name };
}

function describeDrawings(drawings) {
  return { drawing_ids: getIds(drawings), drawing_names: drawings.map(({ name }) => name) };
}

/** Grants an operative one drawing, or those now in use on a floor, building or site. */
export const grantDrawingAccess = {
  schema: drawingAccessSchema,
  async run(context, input) {
    const { store, actor, now } = context;
    const { member, drawings } = await readMemberAndDrawings(context, input);
    const newDrawings = drawings.filter(
      (drawing) => isDrawingInUse(drawing) && !canReadDrawing(member, drawing),
    );
    if (newDrawings.length === 0) return;
    const drawing_ids = [...member.drawing_ids, ...getIds(newDrawings)];
    if (drawing_ids.length > MAX_DRAWINGS_PER_MEMBER) {
      throw new AppError(
        "too_many_drawing_grants",
        `drawing_ids would hold ${drawing_ids.length}`,
        {
          limit: MAX_DRAWINGS_PER_MEMBER,
        },
      );
    }

    if (!canReadSite(member, input)) addMemberToSite(context, member, input.site_id);
    store.update("memberships", member.id, { drawing_ids });
    for (const drawing of newDrawings) {
      store.set("drawingAccess", getGrantId(drawing, member), {
        company_id: drawing.company_id,
        site_id: drawing.site_id,
        drawing_id: drawing.id,
        user_id: member.user_id,
        granted_by: actor.id,
        granted_by_name: actor.name,
        granted_at: now,
      });
    }
    writeAuditEvent(context, {
      ...buildAccessEvent("drawing_access.granted", member, input),
      after: describeDrawings(newDrawings),
    });
  },
};

/** Covers archived drawings too, so that restoring one does not restore access to it. */
export const revokeDrawingAccess = {
  schema: drawingAccessSchema,
  async run(context, input) {
    const { store } = context;
    const { member, drawings } = await readMemberAndDrawings(context, input);
    const grantedDrawings = drawings.filter((drawing) => canReadDrawing(member, drawing));
    if (grantedDrawings.length === 0) return;

    store.update("memberships", member.id, {
      drawing_ids: difference(member.drawing_ids, getIds(grantedDrawings)),
    });
    for (const drawing of grantedDrawings) {
      store.delete("drawingAccess", getGrantId(drawing, member));
    }
    writeAuditEvent(context, {
      ...buildAccessEvent("drawing_access.revoked", member, input),
      before: describeDrawings(grantedDrawings),
    });
  },
};
