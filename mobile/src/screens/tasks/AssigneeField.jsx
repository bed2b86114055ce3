import { membersQuery } from "@threadmark/api";
import {
  canReadDrawing,
  compareText,
  isMembershipCurrent,
  isStaff,
  ROLE_LABELS,
} from "@threadmark/domain";
import { useState } from "react";
import OptionSheet from "../../components/dialogs/OptionSheet.jsx";
import PickerField from "../../components/inputs/PickerField.jsx";
import Avatar from "../../components/ui/Avatar.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useList } from "../../hooks/useList.js";
import { useMember } from "../../hooks/usePeople.js";
import { useSession } from "../../hooks/useSession.js";

const LABEL = "Assign to";
const STATUS_TEXTS = {
  loading: "Loading your team…",
  unavailable: "Connect to choose someone else.",
  error: "Your team could not be loaded. Close this and try again.",
};

/** Lists the user first, and then their colleagues. */
function AssigneeSheet({ value, onSelect, onDismiss }) {
  const { membership } = useSession();
  const now = useNow();
  const members = useList(membersQuery);
  const colleagues = members.rows
    .filter(
      (member) =>
        member.id !== membership.id && isStaff(member) && isMembershipCurrent(member, now),
    )
    .sort((left, right) => compareText(left.display_name, right.display_name));
  const options = [membership, ...colleagues].map((member) => ({
    value: member.user_id,
    label: member.display_name,
    description: ROLE_LABELS[member.role],
    leading: <Avatar name={member.display_name} />,
  }));

  return (
    <OptionSheet
      visible
      title={LABEL}
      subtitle={STATUS_TEXTS[members.status]}
      options={options}
      value={value}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}

/** `value` is a user id, named `assigneeName`. The members are read when the sheet opens. */
export default function AssigneeField({ value, assigneeName, pinIds, onChange, onNameChange }) {
  const { user } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { member } = useMember(pinIds && value !== user.id ? value : null);
  const lacksDrawing = member && !canReadDrawing(member, pinIds);

  function handleSelect(userId, option) {
    onChange(userId);
    onNameChange(option.label);
  }

  return (
    <>
      <PickerField
        label={LABEL}
        valueText={assigneeName}
        help={lacksDrawing && `${assigneeName} has no access to this pin's drawing yet.`}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <AssigneeSheet
          value={value}
          onSelect={handleSelect}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
