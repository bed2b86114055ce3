import { isSubscriptionActive } from "@threadmark/domain";
import { useSelector } from "react-redux";
import { selectActiveCompany } from "../context/store/sessionSlice.js";

/** The user and the open company. `isReadOnly` is true once the subscription has lapsed. */
export function useSession() {
  const user = useSelector((state) => state.session.user);
  const membership = useSelector((state) => selectActiveCompany(state)?.membership);
  const company = useSelector((state) => selectActiveCompany(state)?.company);
  const isReadOnly = Boolean(company) && !isSubscriptionActive(company);
  return { user, membership, company, timeZone: company?.time_zone, isReadOnly };
}
