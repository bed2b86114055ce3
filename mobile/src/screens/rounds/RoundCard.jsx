import { useNavigation } from "@react-navigation/native";
import { formatCount, formatRoundProgress } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";
import { useRound } from "../../hooks/useRound.js";
import { getRoundRoute } from "./getRoundRoute.js";

/** Offers the unfinished round again. Renders nothing when there is none. */
export default function RoundCard() {
  const navigation = useNavigation();
  const { round, counts, findNextPin, endRound } = useRound();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  if (!round) return null;

  function handleEnd() {
    setIsConfirmingEnd(false);
    endRound();
  }

  return (
    <>
      <ListRow
        overline="Carry on where you left off"
        title={round.title}
        subtitle={formatRoundProgress(counts)}
        leading={<IconTile solid icon="play" />}
        action={
          <IconButton
            icon="close"
            label="End round"
            tone="secondary"
            onPress={() => setIsConfirmingEnd(true)}
          />
        }
        onPress={() => navigation.navigate(...getRoundRoute(round, findNextPin()))}
      >
        <ProgressBar label="Round progress" progress={counts.done / counts.total} />
      </ListRow>
      <ConfirmDialog
        visible={isConfirmingEnd}
        title="End this round?"
        message={`It has ${formatCount(counts.remaining, "pin")} left. Your histories and drafts are kept.`}
        confirmLabel="End round"
        onConfirm={handleEnd}
        onDismiss={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}
