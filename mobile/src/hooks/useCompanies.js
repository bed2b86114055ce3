import { compareText } from "@threadmark/domain";
import { useSelector } from "react-redux";
import { getBlockingReason } from "../context/store/getBlockingReason.js";

/**
 * The session before a company is open. `stage` says which group of screens to show. Each of
 * `companies`, and `blockedEntry`, is `{ company, membership, blockingReason }`.
 */
export function useCompanies() {
  const session = useSelector((state) => state.session);
  const companies = session.companies
    .map((entry) => ({ ...entry, blockingReason: getBlockingReason(entry.company) }))
    .sort((left, right) => compareText(left.company.name, right.company.name));
  const hasAvailableCompany = companies.some(({ blockingReason }) => !blockingReason);
  const chosenEntry = companies.find(
    ({ company, blockingReason }) => blockingReason && company.id === session.blockedCompanyId,
  );
  const blockedEntry = chosenEntry ?? (hasAvailableCompany ? undefined : companies[0]);

  function getStage() {
    if (session.status !== "signed_in") return session.status;
    if (session.activeCompanyId) return "company_open";
    return blockedEntry ? "company_blocked" : "choosing_company";
  }

  return { stage: getStage(), companies, hasAvailableCompany, blockedEntry, error: session.error };
}
