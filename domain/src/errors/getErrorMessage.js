import { CAPTURE_ERROR_MESSAGES } from "../capture/errorMessages.js";
import { CREDITS_ERROR_MESSAGES } from "../credits/errorMessages.js";
import { DOCUMENTS_ERROR_MESSAGES } from "../documents/errorMessages.js";
import { DRAWINGS_ERROR_MESSAGES } from "../drawings/errorMessages.js";
import { FILES_ERROR_MESSAGES } from "../files/errorMessages.js";
import { PEOPLE_ERROR_MESSAGES } from "../people/errorMessages.js";
import { PRICING_ERROR_MESSAGES } from "../pricing/errorMessages.js";
import { REPORTS_ERROR_MESSAGES } from "../reports/errorMessages.js";
import { TAGS_ERROR_MESSAGES } from "../tags/errorMessages.js";
import { TASKS_ERROR_MESSAGES } from "../tasks/errorMessages.js";
import { TEMPLATES_ERROR_MESSAGES } from "../templates/errorMessages.js";
import { TIMESHEETS_ERROR_MESSAGES } from "../timesheets/errorMessages.js";
import { GENERAL_ERROR_MESSAGES } from "./errorMessages.js";

// Each value is the user's words for a code, or a function from the error's details to them.
const ERROR_MESSAGES = {
  ...GENERAL_ERROR_MESSAGES,
  ...CAPTURE_ERROR_MESSAGES,
  ...CREDITS_ERROR_MESSAGES,
  ...DOCUMENTS_ERROR_MESSAGES,
  ...DRAWINGS_ERROR_MESSAGES,
  ...FILES_ERROR_MESSAGES,
  ...PEOPLE_ERROR_MESSAGES,
  ...PRICING_ERROR_MESSAGES,
  ...REPORTS_ERROR_MESSAGES,
  ...TAGS_ERROR_MESSAGES,
  ...TASKS_ERROR_MESSAGES,
  ...TEMPLATES_ERROR_MESSAGES,
  ...TIMESHEETS_ERROR_MESSAGES,
};

/** The user's words for an error, or for its serialised form. */
export function getErrorMessage(error) {
  const message = ERROR_MESSAGES[error?.code] ?? ERROR_MESSAGES.unexpected;
  return typeof message === "function" ? message(error.details ?? {}) : message;
}
