import { useContext } from "react";
import { SessionContext } from "../context/SessionContext.js";

/** The open company, the user's membership of it and the services that act in it; see CompanyGate. */
export function useSession() {
  return useContext(SessionContext);
}
