import EmptyState from "./EmptyState.jsx";

export default function NoPinsState() {
  return (
    <EmptyState
      icon="map-marker"
      title="No pins yet"
      message="Figures appear here once pins are dropped, in the phone app, on a drawing that you can see."
    />
  );
}
