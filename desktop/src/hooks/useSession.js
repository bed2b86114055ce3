import { useContext } from "react";
import { SessionContext } from "../context/SessionContext.js";

/** `{ api, company, membership, timeZone, today, changeCompany }`; the last is null with one company. */
export function useSession() {
  return useContext(SessionContext);
}
