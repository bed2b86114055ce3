import HistoryCard from "./HistoryCard.jsx";

/** A pin's histories, of which the first `openCount` start with their answers shown. */
export default function HistoryList({ histories, catalog, openCount }) {
  if (histories.length === 0) return <p className="secondary">No history has been recorded.</p>;
  return histories.map((history, index) => (
    <HistoryCard
      key={history.id}
      history={history}
      pinHistories={histories}
      template={catalog.byId.templates[history.template_id]}
      isInitiallyOpen={index < openCount}
    />
  ));
}
