import { drawingFirstDuePinsQuery } from "@threadmark/api";
import {
  addCalendarDays,
  DUE_SOON_DAYS,
  formatCount,
  formatDueDate,
  isPinOverdue,
} from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { StyleSheet } from "react-native";
import Badge from "../../components/ui/Badge.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useToday } from "../../hooks/useClock.js";
import { useList } from "../../hooks/useList.js";
import { useAppTheme } from "../../styles/index.js";

export default function DueDrawingCard({ drawing, title, counts, onOpenDrawing, onOpenPin }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const firstDuePins = useList(drawingFirstDuePinsQuery, {
    site_id: drawing.site_id,
    drawing_id: drawing.id,
  });
  const dueSoonDate = addCalendarDays(today, DUE_SOON_DAYS);
  const pins = sortBy(
    firstDuePins.rows.filter((pin) => pin.next_due <= dueSoonDate),
    ["next_due", "asset_ref"],
  );
  const unlistedCount = counts.overdue + counts.due_soon - pins.length;

  return (
    <Card padded={false}>
      <ListRow
        plain
        icon="floor-plan"
        title={title}
        subtitle={drawing.name}
        onPress={onOpenDrawing}
      />
      {pins.map((pin) => (
        <ListRow
          key={pin.id}
          plain
          title={pin.asset_ref}
          subtitle={pin.description}
          trailing={
            <Badge
              icon="clock-outline"
              label={formatDueDate(pin.next_due, today)}
              tone={isPinOverdue(pin, today) ? "danger" : "neutral"}
            />
          }
          style={[styles.pinRow, { borderTopColor: colors.border }]}
          onPress={() => onOpenPin(pin)}
        />
      ))}
      {firstDuePins.status !== "loading" && unlistedCount > 0 && (
        <Button
          variant="text"
          label={`See ${formatCount(unlistedCount, pins.length > 0 ? "more pin" : "due pin")} on the drawing`}
          onPress={onOpenDrawing}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ pinRow: { borderTopWidth: 1 } });
