import { compareText, isSubscriptionActive } from "@threadmark/domain";
import { useSelector } from "react-redux";

/** The session before a company is open. `stage` says which group of screens to show. */
export function useCompanies() {
  const session = useSelector((state) => state.session);
  const companies = [...session.companies].sort((left, right) =>
    compareText(left.company.name, right.company.name),
  );
  const hasActiveCompany = companies.some(({ company }) => isSubscriptionActive(company));
  const blockedEntry = hasActiveCompany
    ? companies.find(
        ({ company }) => company.id === session.blockedCompanyId && !isSubscriptionActive(company),
      )
    : companies[0];

  function getStage() {
    if (session.status !== "signed_in") return session.status;
    if (session.activeCompanyId) return "company_open";
    return blockedEntry ? "subscription_required" : "choosing_company";
  }

  return {
    stage: getStage(),
    companies,
    hasActiveCompany,
    blockedCompany: blockedEntry?.company,
    error: session.error,
  };
}
