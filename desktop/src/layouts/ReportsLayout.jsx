import { isAdmin, isSubscriptionActive } from "@threadmark/domain";
import { Navigate, Route, Routes } from "react-router-dom";
import Notice from "../components/Notice.jsx";
import PageErrorBoundary from "../components/PageErrorBoundary.jsx";
import { useSession } from "../hooks/useSession.js";
import { PAGES } from "../pages/pages.js";
import SideNavigation from "./SideNavigation.jsx";

export default function ReportsLayout() {
  const { company, membership } = useSession();
  const pages = PAGES.filter((page) => !page.isAdminOnly || isAdmin(membership));
  return (
    <div className="reports-layout">
      <SideNavigation pages={pages} />
      <main className="page">
        {!isSubscriptionActive(company) && (
          <Notice tone="warning">
            The subscription has lapsed. You can still read and export every record.
          </Notice>
        )}
        <Routes>
          {pages.map(({ path, Page }) => (
            <Route
              key={path}
              path={path}
              element={
                <PageErrorBoundary key={path}>
                  <Page />
                </PageErrorBoundary>
              }
            />
          ))}
          <Route path="*" element={<Navigate to="/" replace />} />
        </Routes>
      </main>
    </div>
  );
}
