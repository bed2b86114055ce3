import "@fontsource/inter/400.css";
import "@fontsource/inter/500.css";
import "@fontsource/inter/600.css";
import "@fontsource/inter/700.css";
import "primeicons/primeicons.css";
import "primereact/resources/themes/lara-light-blue/theme.css";
import "./styles/index.css";
import { createApi } from "@threadmark/api";
import { browserLocalPersistence } from "firebase/auth";
import { updateLocaleOption } from "primereact/api";
import { createRoot } from "react-dom/client";
import App from "./App.jsx";
import { applyColorVariables } from "./styles/colors.js";

/** Starts the desktop area on the Firebase project that `settings` names (see `createApi`). */
export function renderDesktop(settings) {
  applyColorVariables(document.documentElement);
  updateLocaleOption("firstDayOfWeek", 1, "en");
  const api = createApi({ settings, persistence: browserLocalPersistence });
  createRoot(document.getElementById("root")).render(<App api={api} />);
}
