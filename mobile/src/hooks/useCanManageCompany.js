import { isCompanyAdmin } from "@threadmark/domain";
import { useSession } from "./useSession.js";

/** True for a company admin whose company is not read-only. */
export function useCanManageCompany() {
  const { membership, isReadOnly } = useSession();
  return isCompanyAdmin(membership) && !isReadOnly;
}
