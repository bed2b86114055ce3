import { canViewDocuments, isAdmin, isCompanyAdmin, isStaff } from "./accessPolicy.js";

// Security rules are not filters: a query must itself be limited to what its caller may read.
// A member may read a company's document when it matches any one of their read filters. A filter
// maps fields to their permitted values, so `{}` matches everything.
const ALL = [{}];
const NONE = [];

const getSiteFilters = (member) => [{ site_id: member.permissions.site_ids }];
const getDrawingFilters = (member) =>
  member.role === "operative" ? [{ drawing_id: member.drawing_ids }] : getSiteFilters(member);
const getAdminFilters = (member) => (isAdmin(member) ? ALL : NONE);
const getAdminSiteFilters = (member) => (isAdmin(member) ? getSiteFilters(member) : NONE);
const getOwnFilters = (member, field) => (isStaff(member) ? [{ [field]: [member.user_id] }] : NONE);

function getThreadFilters(member) {
  if (member.role !== "operative") return getSiteFilters(member);
  return [
    { site_id: member.permissions.site_ids, drawing_id: [null] },
    ...getDrawingFilters(member),
  ];
}

const FILTERS_BY_COLLECTION = {
  sites: getSiteFilters,
  buildings: getSiteFilters,
  floors: getSiteFilters,
  drawings: getDrawingFilters,
  pinSummaries: getDrawingFilters,
  pins: getDrawingFilters,
  histories: getDrawingFilters,
  media: getDrawingFilters,
  tags: getDrawingFilters,
  threads: getThreadFilters,
  messages: getThreadFilters,
  templates: () => ALL,
  rates: (member) => (isStaff(member) ? ALL : NONE),
  documents: (member) =>
    canViewDocuments(member) ? [{ site_id: [null] }, ...getSiteFilters(member)] : NONE,
  historyPrices: (member) => [
    ...getAdminSiteFilters(member),
    ...getOwnFilters(member, "created_by"),
  ],
  timesheets: (member) => [...getAdminSiteFilters(member), ...getOwnFilters(member, "user_id")],
  tasks: (member) => [
    ...getAdminSiteFilters(member),
    ...getOwnFilters(member, "created_by"),
    ...getOwnFilters(member, "assignee_id"),
  ],
  memberships: getAdminFilters,
  companyCredits: getAdminFilters,
  creditLedger: getAdminFilters,
  drawingAccess: getAdminSiteFilters,
  invitations: () => NONE,
  auditEvents: (member) =>
    isAdmin(member)
      ? getSiteFilters(member)
      : getDrawingFilters(member).map((filter) => ({ ...filter, is_pin_event: [true] })),
};

// Not even a company admin reads another user's documents in these.
const PERSONAL_COLLECTIONS = ["notifications", "threadReads"];

export const READABLE_COLLECTIONS = [
  ...Object.keys(FILTERS_BY_COLLECTION),
  ...PERSONAL_COLLECTIONS,
];

export function getReadFilters(membership, collection) {
  if (PERSONAL_COLLECTIONS.includes(collection)) return [{ user_id: [membership.user_id] }];
  return isCompanyAdmin(membership) ? ALL : FILTERS_BY_COLLECTION[collection](membership);
}

export function canReadDocument(membership, collection, document) {
  return (
    document.company_id === membership.company_id &&
    getReadFilters(membership, collection).some((filter) =>
      Object.entries(filter).every(([field, values]) => values.includes(document[field])),
    )
  );
}
