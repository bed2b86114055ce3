import { formatCount, getErrorMessage, isStaff } from "@threadmark/domain";
import { pick } from "es-toolkit";
import FormButtons from "../../components/form/FormButtons.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Banner from "../../components/ui/Banner.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCorrection } from "../../hooks/useCorrection.js";
import { useHistoryContext } from "../../hooks/useHistoryContext.js";
import { combineLists } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import { useTemplate } from "../../hooks/useTemplates.js";
import { ROUTES } from "../../navigation/routeNames.js";
import HistoryPriceCard from "../pricing/HistoryPriceCard.jsx";
import AppScreen from "../shared/AppScreen.jsx";
import { buildRepairTaskParams } from "./buildRepairTaskParams.js";
import HistoryAnswers from "./HistoryAnswers.jsx";
import HistoryNotices from "./HistoryNotices.jsx";
import HistorySkeleton from "./HistorySkeleton.jsx";
import HistorySummaryCard from "./HistorySummaryCard.jsx";

export default function HistoryDetailScreen({ navigation, route: { params } }) {
  const showToast = useToast();
  const { membership, isReadOnly } = useSession();
  const context = useHistoryContext(params);
  const { pin, histories, locationText } = context;
  const history = histories.rows.find(({ id }) => id === params.history_id);
  const { template, list: templateList } = useTemplate(history?.template_id);
  const correction = useCorrection(context, params, history, template);
  const list = combineLists(context.list, histories, templateList);
  const isOpenFailure =
    history?.outcome === "fail" && !history.is_superseded && pin?.status === "defect";
  const canAddTask = isOpenFailure && Boolean(template) && isStaff(membership) && !isReadOnly;

  async function handleCorrect() {
    const { result } = await correction.run();
    if (!result) return;
    if (result.omittedMediaCount > 0) {
      showToast(`Left out ${formatCount(result.omittedMediaCount, "file")} that never uploaded.`);
    }
    const pinParams = pick(params, ["site_id", "drawing_id", "pin_id"]);
    navigation.navigate(ROUTES.HistoryForm, { ...pinParams, draft_id: result.draft.id });
  }

  const buttons = [
    correction.canCorrect && {
      variant: "outline",
      label: "Correct history",
      loading: correction.isRunning,
      disabled: correction.isLoading,
      onPress: handleCorrect,
    },
    canAddTask && {
      icon: "clipboard-plus-outline",
      label: "Add task",
      onPress: () =>
        navigation.navigate(ROUTES.TaskForm, buildRepairTaskParams(pin, template, history.answers)),
    },
  ];
  const footer = buttons.some(Boolean) && (
    <ActionFooter>
      <FormButtons buttons={buttons} />
    </ActionFooter>
  );

  return (
    <AppScreen
      title={history?.template_name ?? "History"}
      subtitle={[pin?.asset_ref, locationText].filter(Boolean).join(" · ")}
      banner={
        correction.error && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={getErrorMessage(correction.error)}
          />
        )
      }
      footer={footer}
    >
      <ScrollBody onRefresh={list.refresh} isRefreshing={list.isRefreshing}>
        <ListStateView
          list={list}
          isEmpty={!history}
          skeleton={<HistorySkeleton />}
          empty={{ message: "It may not have reached this phone yet. Pull down to refresh." }}
        >
          {history && (
            <>
              <HistoryNotices
                history={history}
                template={template}
                histories={histories.rows}
                onOpenSyncQueue={() => navigation.navigate(ROUTES.SyncQueue)}
                onOpenHistory={(history_id) => navigation.setParams({ history_id })}
              />
              <HistorySummaryCard history={history} template={template} />
              <HistoryAnswers history={history} template={template} />
              <HistoryPriceCard history={history} />
            </>
          )}
        </ListStateView>
      </ScrollBody>
    </AppScreen>
  );
}
