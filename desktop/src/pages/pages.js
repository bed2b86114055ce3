import OverviewPage from "./overview/OverviewPage.jsx";

export const PAGES = [{ path: "/", title: "Overview", icon: "th-large", Page: OverviewPage }];
