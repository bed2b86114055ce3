import { createContext } from "react";

/** The platform's picker component, which is one of the app's services. */
export const DateTimePickerContext = createContext(null);
