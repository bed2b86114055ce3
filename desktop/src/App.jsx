import { useEffect, useState } from "react";
import { HashRouter } from "react-router-dom";
import QueryCacheProvider from "./context/QueryCacheProvider.jsx";
import CompanyGate from "./layouts/CompanyGate.jsx";
import ReportsLayout from "./layouts/ReportsLayout.jsx";
import SignInPage from "./pages/session/SignInPage.jsx";

export default function App({ api }) {
  const [user, setUser] = useState(undefined);
  useEffect(() => api.watchUser(setUser), [api]);

  if (user === undefined) return null;
  // Routes live in the URL's fragment, so that the web server needs no rewrite rule.
  return (
    <HashRouter>
      <QueryCacheProvider key={user?.id}>
        {user ? (
          <CompanyGate api={api} user={user}>
            <ReportsLayout />
          </CompanyGate>
        ) : (
          <SignInPage api={api} />
        )}
      </QueryCacheProvider>
    </HashRouter>
  );
}
