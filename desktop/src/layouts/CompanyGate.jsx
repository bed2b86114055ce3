import { useQuery } from "@tanstack/react-query";
import { createFileUrlSigner } from "@threadmark/api";
import { compareText, getCalendarDate, isMembershipCurrent } from "@threadmark/domain";
import { useState } from "react";
import { useSearchParams } from "react-router-dom";
import QueryCacheProvider from "../context/QueryCacheProvider.jsx";
import { SessionContext } from "../context/SessionContext.js";
import CompanyPickerPage from "../pages/session/CompanyPickerPage.jsx";

async function readCompanyChoices(api, user) {
  const now = new Date().toISOString();
  const memberships = await api.readMemberships(user.id);
  const choices = await Promise.all(
    memberships
      .filter((membership) => isMembershipCurrent(membership, now))
      .map(async (membership) => {
        const company = await api.readDocument("companies", membership.company_id);
        return { membership, company, today: getCalendarDate(now, company.time_zone) };
      }),
  );
  return choices.sort((left, right) => compareText(left.company.name, right.company.name));
}

// `crypto.randomUUID` is absent on a site that is served over plain HTTP.
const createId = () => crypto.getRandomValues(new Uint32Array(4)).join("-");

/** Shows `children` with a session once the user is in a company, and the picker until then. */
export default function CompanyGate({ api, user, children }) {
  const storageKey = `threadmark.company.${user.id}`;
  const [companyId, setCompanyId] = useState(() => localStorage.getItem(storageKey));
  const [getFileUrl] = useState(() => createFileUrlSigner({ api, createId }));
  const [, setSearchParams] = useSearchParams();
  const choicesQuery = useQuery({
    queryKey: ["companyChoices"],
    queryFn: () => readCompanyChoices(api, user),
    staleTime: 0,
    refetchOnWindowFocus: true,
    structuralSharing: true,
  });

  function chooseCompany(chosenId) {
    localStorage.setItem(storageKey, chosenId);
    setCompanyId(chosenId);
  }

  function changeCompany() {
    setSearchParams({});
    setCompanyId(null);
  }

  const choices = choicesQuery.data ?? [];
  const hasOneChoice = choices.length === 1;
  const choice = choices.find(({ company }) => hasOneChoice || company.id === companyId);
  if (!choice) {
    return (
      <CompanyPickerPage query={choicesQuery} onChoose={chooseCompany} onSignOut={api.signOut} />
    );
  }

  const session = {
    ...choice,
    api,
    getFileUrl,
    runCommand: (name, input) =>
      api.runCommand(name, input, { companyId: choice.company.id, requestId: createId() }),
    timeZone: choice.company.time_zone,
    changeCompany: hasOneChoice ? null : changeCompany,
  };
  // Another company, or a change to the member's access, starts from an empty cache.
  return (
    <SessionContext value={session}>
      <QueryCacheProvider key={`${choice.membership.id}:${choice.membership.updated_at}`}>
        {children}
      </QueryCacheProvider>
    </SessionContext>
  );
}
