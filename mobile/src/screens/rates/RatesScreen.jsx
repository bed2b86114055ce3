import { formatCount } from "@threadmark/domain";
import { useState } from "react";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useCanManageCompany } from "../../hooks/useCanManageCompany.js";
import { useRates } from "../../hooks/useRates.js";
import { useRateSearch } from "../../hooks/useRateSearch.js";
import AppScreen from "../shared/AppScreen.jsx";
import RateDialog from "./RateDialog.jsx";
import RateRow from "./RateRow.jsx";
import { RATE_ROUTES } from "./routeNames.js";

const NO_MATCHES = { icon: "magnify", title: "No rates match", message: "Try fewer words." };

export default function RatesScreen({ navigation }) {
  const canEdit = useCanManageCompany();
  const rates = useRates();
  const search = useRateSearch(rates.rows);
  const [dialog, setDialog] = useState(null);
  const hasRates = rates.rows.length > 0;

  const uploadAction = {
    label: "Upload file",
    icon: "tray-arrow-up",
    onPress: () => navigation.navigate(RATE_ROUTES.RateImport),
  };
  const addAction = { label: "Add rate", icon: "plus", onPress: () => setDialog({ rate: null }) };
  const noRates = {
    icon: "currency-gbp",
    title: "No rates yet",
    message: "Work is priced on site from your schedule of rates. Upload it as CSV or XLSX.",
    action: canEdit && uploadAction,
    secondaryAction: canEdit && addAction,
  };

  return (
    <AppScreen
      title="Schedule of rates"
      subtitle={hasRates && `${formatCount(rates.rows.length, "rate")}, before VAT`}
      footer={
        canEdit &&
        hasRates && (
          <ActionFooter>
            <Button variant="outline" label={uploadAction.label} onPress={uploadAction.onPress} />
            <Button label={addAction.label} onPress={addAction.onPress} />
          </ActionFooter>
        )
      }
    >
      <ListBody
        list={rates}
        rows={search.rows}
        header={
          hasRates && (
            <SearchField
              label="Search rates"
              value={search.searchText}
              onChangeText={search.changeSearchText}
            />
          )
        }
        renderRow={(rate) => (
          <RateRow rate={rate} onPress={canEdit ? () => setDialog({ rate }) : undefined} />
        )}
        empty={hasRates ? NO_MATCHES : noRates}
        onEndReached={search.showMore}
      />
      {dialog && <RateDialog rate={dialog.rate} onDismiss={() => setDialog(null)} />}
    </AppScreen>
  );
}
