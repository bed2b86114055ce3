import { renderDesktop } from "@threadmark/desktop/src/renderDesktop.jsx";
import { getApiSettings } from "../getApiSettings.js";

const ports = JSON.parse(import.meta.env.VITE_EMULATOR_PORTS);

renderDesktop(getApiSettings(ports, window.location.hostname));
