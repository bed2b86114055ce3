import { buildMedia } from "../support/documentBuilders.js";
import * as documents from "./ownerDocuments.js";
import { buildCreate } from "./rulesEnvironment.js";

// Who may do what, by the actor names of `createRulesFixture`. Any operation that a case does not
// list is expected to be refused for every actor.

const SITE_MANAGERS = ["siteAdmin", "companyAdmin"];
const ADMINS = [...SITE_MANAGERS, "offSiteAdmin"];
const PIN_EDITORS = [...SITE_MANAGERS, "operative"];
const DRAWING_STAFF = [...PIN_EDITORS, "restrictedOperative"];
const SITE_STAFF = [...DRAWING_STAFF, "ungrantedOperative"];
const STAFF = [...SITE_STAFF, "offSiteAdmin"];
const DRAWING_READERS = [...DRAWING_STAFF, "guest"];
const SITE_READERS = [...SITE_STAFF, "guest"];
const MEMBERS = [...STAFF, "guest", "offSiteGuest"];
const SIGNED_IN = [...MEMBERS, "endedGuest", "removedMember", "otherCompanyAdmin"];

/**
 * Collections that only the server writes. `fields` are the ids that a stored document has besides
 * `company_id`. `listers` is `readers` unless given.
 */
export const SERVER_COLLECTIONS = {
  companies: { readers: MEMBERS, listers: [] },
  companyCredits: { readers: ADMINS },
  creditLedger: { readers: ADMINS },
  memberships: { readers: ADMINS, fields: ["user_id"] },
  invitations: { readers: ["companyAdmin"] },
  invitationAttempts: { readers: [] },
  commandReceipts: { readers: [] },
  pushTokens: { readers: [] },
  rateImports: { readers: [] },
  revokedReadCounts: { readers: [] },
  sites: { readers: SITE_READERS, fields: ["site_id"] },
  buildings: { readers: SITE_READERS, fields: ["site_id"] },
  floors: { readers: SITE_READERS, fields: ["site_id"] },
  drawings: { readers: DRAWING_READERS, fields: ["site_id", "drawing_id"] },
  drawingAccess: { readers: SITE_MANAGERS, fields: ["site_id", "drawing_id"] },
  pinSummaries: { readers: DRAWING_READERS, fields: ["site_id", "drawing_id"] },
  templates: { readers: MEMBERS },
  rates: { readers: STAFF },
  tags: { readers: DRAWING_READERS, fields: ["site_id", "drawing_id"] },
  documents: { readers: [...PIN_EDITORS, "ungrantedOperative", "guest"], fields: ["site_id"] },
  threads: { readers: DRAWING_READERS, fields: ["site_id", "drawing_id"] },
  notifications: { readers: [], fields: ["user_id"] },
  tenders: { readers: SIGNED_IN },
  auditEvents: { readers: SITE_MANAGERS, fields: ["site_id", "drawing_id"] },
};

/**
 * Collections that a document's owner writes. `readers` read a colleague's document, `creators`
 * create their own, and `updaters` apply `changes` to their own. Nobody does the last two in a
 * lapsed company, unless the case `allowsLapsed`. `listParentWrites` must share the batch.
 */
export const OWNER_COLLECTIONS = {
  pins: {
    build: documents.buildPin,
    readers: DRAWING_READERS,
    creators: PIN_EDITORS,
    changes: { x: 0.9 },
  },
  histories: {
    build: documents.buildHistory,
    readers: DRAWING_READERS,
    creators: PIN_EDITORS,
    changes: { outcome: "fail" },
  },
  historyPrices: {
    build: (fixture, author) => documents.buildPrice(documents.buildHistory(fixture, author)),
    listParentWrites: (fixture, author, { id }) => [
      buildCreate("histories", documents.buildHistory(fixture, author, { id, client_uuid: id })),
    ],
    readers: SITE_MANAGERS,
    creators: PIN_EDITORS,
    changes: { rate_lines: [{ rate_id: "closer", quantity: "9" }] },
  },
  media: {
    build: (fixture, author) => buildMedia(documents.buildHistory(fixture, author)),
    listParentWrites: (fixture, author, { id, history_id }) => {
      const ids = { id: history_id, client_uuid: history_id, media_ids: [id] };
      return [buildCreate("histories", documents.buildHistory(fixture, author, ids))];
    },
    readers: DRAWING_READERS,
    creators: PIN_EDITORS,
    updaters: PIN_EDITORS,
    changes: { upload_state: "uploaded" },
  },
  messages: {
    build: documents.buildMessage,
    readers: DRAWING_READERS,
    creators: DRAWING_READERS,
    changes: { body: "Edited" },
  },
  tasks: {
    build: documents.buildTask,
    readers: SITE_MANAGERS,
    creators: DRAWING_STAFF,
    updaters: STAFF,
    changes: { title: "Adjust the closer" },
  },
  timesheets: {
    build: documents.buildTimesheet,
    readers: SITE_MANAGERS,
    creators: SITE_STAFF,
    updaters: STAFF,
    changes: { end_at: "2027-01-08T16:30:00.000Z" },
  },
  threadReads: {
    build: documents.buildThreadRead,
    readers: [],
    creators: MEMBERS,
    updaters: MEMBERS,
    changes: { read_count: 2 },
    allowsLapsed: true,
  },
  users: {
    build: documents.buildUser,
    readers: [],
    creators: SIGNED_IN,
    updaters: SIGNED_IN,
    changes: { preferences: { task_reminders: false } },
    allowsLapsed: true,
  },
};
