import { formatCount } from "@threadmark/domain";
import Badge from "../../components/ui/Badge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";

export default function DraftCard({ draft, onPress }) {
  const mediaCount = draft.media?.length ?? 0;
  const mediaText = mediaCount > 0 && formatCount(mediaCount, "photo or video", "photos or videos");
  return (
    <ListRow
      tone="warning"
      icon="pencil-outline"
      iconTone="warning"
      title={draft.template_name}
      subtitle={["Saved on this phone", mediaText].filter(Boolean).join(" · ")}
      trailing={<Badge tone="warning" icon="pencil" label="Draft" />}
      accessibilityLabel={`Continue draft: ${draft.template_name}`}
      onPress={onPress}
    />
  );
}
