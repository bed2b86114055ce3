import AuditTrailPage from "./audit/AuditTrailPage.jsx";
import CompliancePage from "./compliance/CompliancePage.jsx";
import DefectsPage from "./defects/DefectsPage.jsx";
import OverviewPage from "./overview/OverviewPage.jsx";
import TimesheetsPage from "./timesheets/TimesheetsPage.jsx";
import ValuationPage from "./valuation/ValuationPage.jsx";

export const PAGES = [
  { path: "/", title: "Overview", icon: "th-large", Page: OverviewPage },
  { path: "/compliance", title: "Compliance report", icon: "file-check", Page: CompliancePage },
  { path: "/defects", title: "Defects", icon: "exclamation-triangle", Page: DefectsPage },
  { path: "/valuation", title: "Valuation", icon: "pound", Page: ValuationPage, isAdminOnly: true },
  {
    path: "/timesheets",
    title: "Timesheets",
    icon: "clock",
    Page: TimesheetsPage,
    isAdminOnly: true,
  },
  { path: "/audit", title: "Audit trail", icon: "history", Page: AuditTrailPage },
];
