import { isSubscriptionActive, ROLE_LABELS } from "@threadmark/domain";
import { Button } from "primereact/button";
import { Skeleton } from "primereact/skeleton";
import EmptyState from "../../components/EmptyState.jsx";
import Icon from "../../components/Icon.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import EntryLayout from "../../layouts/EntryLayout.jsx";

function CompanyChoices({ choices, onChoose }) {
  if (choices.length === 0) {
    return (
      <EmptyState
        icon="building"
        title="You are not in a company"
        message="Ask a company admin for an invitation code, and enter it in the phone app."
      />
    );
  }
  return choices.map(({ company, membership }) => (
    <button key={company.id} className="card company-choice" onClick={() => onChoose(company.id)}>
      <span>
        <strong>{company.name}</strong>
        <span className="caption">
          {ROLE_LABELS[membership.role]}
          {!isSubscriptionActive(company) && " · Subscription lapsed"}
        </span>
      </span>
      <Icon name="chevron-right" />
    </button>
  ));
}

export default function CompanyPickerPage({ query, onChoose, onSignOut }) {
  return (
    <EntryLayout title={query.isPending ? "Opening your reports" : "Choose a company"}>
      <QueryResult query={query} skeleton={<Skeleton height="72px" />}>
        {(choices) => <CompanyChoices choices={choices} onChoose={onChoose} />}
      </QueryResult>
      <Button text label="Logout" onClick={onSignOut} />
    </EntryLayout>
  );
}
