import { CREDITS_SCREENS } from "../screens/credits/routes.js";
import { DOCUMENTS_SCREENS } from "../screens/documents/routes.js";
import { DOWNLOADS_SCREENS } from "../screens/downloads/routes.js";
import { DRAWINGS_SCREENS } from "../screens/drawings/routes.js";
import { HISTORIES_SCREENS } from "../screens/histories/routes.js";
import { HOME_SCREENS } from "../screens/home/routes.js";
import { MESSAGES_SCREENS } from "../screens/messages/routes.js";
import { PEOPLE_SCREENS } from "../screens/people/routes.js";
import { PINS_SCREENS } from "../screens/pins/routes.js";
import { RATES_SCREENS } from "../screens/rates/routes.js";
import { SETTINGS_SCREENS } from "../screens/settings/routes.js";
import { SITES_SCREENS } from "../screens/sites/routes.js";
import { TAGS_SCREENS } from "../screens/tags/routes.js";
import { TASKS_SCREENS } from "../screens/tasks/routes.js";
import { TEMPLATES_SCREENS } from "../screens/templates/routes.js";
import { TENDERS_SCREENS } from "../screens/tenders/routes.js";
import { TIMESHEETS_SCREENS } from "../screens/timesheets/routes.js";
import { VIEWER_SCREENS } from "../screens/viewer/routes.js";

/** The screens of an open company, by route name. Home is first, which makes it the start. */
export const COMPANY_SCREENS = {
  ...HOME_SCREENS,
  ...CREDITS_SCREENS,
  ...DOCUMENTS_SCREENS,
  ...DOWNLOADS_SCREENS,
  ...DRAWINGS_SCREENS,
  ...HISTORIES_SCREENS,
  ...MESSAGES_SCREENS,
  ...PEOPLE_SCREENS,
  ...PINS_SCREENS,
  ...RATES_SCREENS,
  ...SETTINGS_SCREENS,
  ...SITES_SCREENS,
  ...TAGS_SCREENS,
  ...TASKS_SCREENS,
  ...TEMPLATES_SCREENS,
  ...TENDERS_SCREENS,
  ...TIMESHEETS_SCREENS,
  ...VIEWER_SCREENS,
};
