import { addCalendarDays, resolvePeriod } from "@threadmark/domain";
import { useMemo, useState } from "react";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { useSession } from "../../hooks/useSession.js";
import { filterAuditEvents, readAuditEvents } from "./auditEvents.js";

const DEFAULT_PERIOD_DAYS = 30;
const NO_EVENTS = [];

/**
 * The latest page of the filters' events. The whole period is read only after `showWholePeriod`, or
 * for a filter that the server cannot apply.
 */
export function useAuditTrail(filters) {
  const { today } = useSession();
  const period = resolvePeriod(filters, {
    from: addCalendarDays(today, -DEFAULT_PERIOD_DAYS),
    to: today,
  });
  const scope = { ...period, site_id: filters.site_id };
  const scopeKey = JSON.stringify(scope);
  const [wholeScopeKey, setWholeScopeKey] = useState(null);
  const hasRowFilter = Boolean(filters.person_id || filters.action || filters.search);

  const latestQuery = useReportQuery("auditEvents", readAuditEvents, {
    ...scope,
    isLatestOnly: true,
  });
  const needsWholePeriod =
    Boolean(latestQuery.data?.isPartial) && (hasRowFilter || wholeScopeKey === scopeKey);
  const wholeQuery = useReportQuery("auditEvents", readAuditEvents, scope, {
    enabled: needsWholePeriod,
  });
  const query = needsWholePeriod ? wholeQuery : latestQuery;
  const unfilteredEvents = query.data?.events ?? NO_EVENTS;
  const events = useMemo(
    () => filterAuditEvents(unfilteredEvents, filters),
    [unfilteredEvents, filters],
  );

  return {
    query,
    period,
    scope,
    unfilteredEvents,
    events,
    showWholePeriod: () => setWholeScopeKey(scopeKey),
  };
}
