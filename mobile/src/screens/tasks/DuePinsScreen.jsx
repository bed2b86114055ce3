import { compareText } from "@threadmark/domain";
import ListBody from "../../components/ui/ListBody.jsx";
import { useDuePinCounts } from "../../hooks/useDuePinCounts.js";
import { combineLists } from "../../hooks/useList.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import DueDrawingCard from "./DueDrawingCard.jsx";

const EMPTY_STATE = {
  icon: "check-circle-outline",
  title: "No pins due",
  message: "Nothing at this site is overdue or due soon.",
};

/** A site's overdue and soon-due pins, by drawing. Each card reads its pins as it nears the screen. */
export default function DuePinsScreen({ navigation, route }) {
  const { site_id } = route.params;
  const { site, buildings, floors, drawings, list } = useSiteHierarchy({ site_id });
  const pinCounts = useDuePinCounts(site_id);
  const findName = (rows, id) => rows.find((row) => row.id === id)?.name;

  const rows = pinCounts.rows
    .flatMap((counts) => {
      const drawing = drawings.find(({ id }) => id === counts.id);
      if (!drawing) return [];
      const names = [findName(buildings, drawing.building_id), findName(floors, drawing.floor_id)];
      return [{ id: drawing.id, drawing, counts, title: names.filter(Boolean).join(", ") }];
    })
    .sort(
      (left, right) =>
        Math.sign(right.counts.overdue) - Math.sign(left.counts.overdue) ||
        compareText(left.title, right.title),
    );

  return (
    <AppScreen title="Pins due" subtitle={site?.name}>
      <ListBody
        list={combineLists(list, pinCounts)}
        rows={rows}
        empty={EMPTY_STATE}
        initialNumToRender={4}
        windowSize={3}
        renderRow={({ id: drawing_id, ...row }) => (
          <DueDrawingCard
            {...row}
            onOpenDrawing={() => navigation.navigate(ROUTES.DrawingViewer, { site_id, drawing_id })}
            onOpenPin={(pin) =>
              navigation.navigate(ROUTES.PinDetail, { site_id, drawing_id, pin_id: pin.id })
            }
          />
        )}
      />
    </AppScreen>
  );
}
