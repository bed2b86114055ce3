import { hasNewerFormat, isAdmin, isSubscriptionActive } from "@threadmark/domain";
import { Navigate, Route, Routes } from "react-router-dom";
import Notice from "../components/Notice.jsx";
import PageErrorBoundary from "../components/PageErrorBoundary.jsx";
import ReloadState from "../components/ReloadState.jsx";
import { useSession } from "../hooks/useSession.js";
import { PAGES } from "../pages/pages.js";
import SideNavigation from "./SideNavigation.jsx";

function PageRoutes({ pages }) {
  return (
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
  );
}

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
        {hasNewerFormat(company) ? (
          <ReloadState
            icon="sync"
            title="Threadmark has been updated"
            message="Reload this page to get the latest version."
          />
        ) : (
          <PageRoutes pages={pages} />
        )}
      </main>
    </div>
  );
}
