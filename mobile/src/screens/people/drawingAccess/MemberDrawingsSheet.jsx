import { getErrorMessage } from "@threadmark/domain";
import { groupBy, pick } from "es-toolkit";
import { ActivityIndicator, SectionList, StyleSheet } from "react-native";
import BottomSheet from "../../../components/dialogs/BottomSheet.jsx";
import CheckboxRow from "../../../components/inputs/CheckboxRow.jsx";
import FieldError from "../../../components/inputs/FieldError.jsx";
import Button from "../../../components/ui/Button.jsx";
import SectionHeading from "../../../components/ui/SectionHeading.jsx";
import { useAccessChange, useMemberGrants } from "../../../hooks/useDrawingAccess.js";
import { useSession } from "../../../hooks/useSession.js";
import { SPACING } from "../../../styles/index.js";
import { describeGrant } from "./describeGrant.js";

function DrawingCheckbox({ member, drawing, grant }) {
  const { timeZone, isReadOnly } = useSession();
  const change = useAccessChange(member, pick(drawing, ["site_id", "drawing_id"]));
  return (
    <>
      <CheckboxRow
        label={`${drawing.floor.name} · ${drawing.name}`}
        description={grant && describeGrant(grant, timeZone)}
        value={member.drawing_ids.includes(drawing.id)}
        disabled={isReadOnly || change.isRunning}
        trailing={change.isRunning && <ActivityIndicator />}
        onChange={change.run}
      />
      {change.error && <FieldError message={getErrorMessage(change.error)} />}
    </>
  );
}

export default function MemberDrawingsSheet({ member, drawings, onRevokeAll, onDismiss }) {
  const { isReadOnly } = useSession();
  const grantsByDrawingId = useMemberGrants(member, drawings[0]);
  return (
    <BottomSheet
      visible
      scrollable={false}
      title={member.display_name}
      subtitle="Each change is saved at once"
      footer={
        onRevokeAll &&
        !isReadOnly && (
          <Button variant="outline" tone="danger" label="Revoke all" onPress={onRevokeAll} />
        )
      }
      onDismiss={onDismiss}
    >
      <SectionList
        sections={Object.values(groupBy(drawings, (drawing) => drawing.building_id)).map(
          (data) => ({ data }),
        )}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={section.data[0].building.name} />
        )}
        renderItem={({ item }) => (
          <DrawingCheckbox member={member} drawing={item} grant={grantsByDrawingId[item.id]} />
        )}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
