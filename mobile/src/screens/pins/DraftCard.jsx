import { formatMediaCount } from "@threadmark/domain";
import Badge from "../../components/ui/Badge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";

export default function DraftCard({ draft, onPress }) {
  const mediaText = formatMediaCount(draft.media ?? []);
  return (
    <ListRow
      tone="warning"
      icon="pencil-outline"
      iconTone="warning"
      title={draft.template_name}
      subtitle={["Tap to carry on", mediaText].filter(Boolean).join(" · ")}
      trailing={<Badge tone="warning" icon="pencil" label="Draft" />}
      accessibilityLabel={`Continue draft: ${draft.template_name}`}
      onPress={onPress}
    />
  );
}
