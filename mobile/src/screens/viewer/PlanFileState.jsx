import { getErrorMessage } from "@threadmark/domain";
import EmptyState from "../../components/ui/EmptyState.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import PlanSkeleton from "./PlanSkeleton.jsx";

/** In place of a plan whose image is not ready. `file` is from `useFileUri`. */
export default function PlanFileState({ file, onShowList }) {
  return (
    <ScrollBody>
      {file.status === "loading" && <PlanSkeleton />}
      {file.status === "error" && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="The plan could not be loaded"
          message={getErrorMessage(file.error)}
          action={{ label: "Retry", icon: "refresh", onPress: file.retry }}
          secondaryAction={{ label: "Open the list", onPress: onShowList }}
        />
      )}
      {file.status === "unavailable" && (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title="Plan not on this phone"
          message="Connect to load it, or download the site before you next go. Any pins on this phone are in the list."
          action={{ label: "Open the list", icon: "format-list-bulleted", onPress: onShowList }}
          secondaryAction={{ label: "Retry", onPress: file.retry }}
        />
      )}
    </ScrollBody>
  );
}
