import { matchesSearch } from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import FilterChips from "../../components/ui/FilterChips.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useTenders } from "../../hooks/useTenders.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { SPACING } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";
import ClosingBadge from "./ClosingBadge.jsx";
import { formatTenderValue } from "./formatTenderValue.js";
import SampleBanner from "./SampleBanner.jsx";

const ALL_REGIONS = "All regions";

export default function TendersScreen({ navigation }) {
  const tenders = useTenders();
  const [searchText, setSearchText] = useState("");
  const [region, setRegion] = useState(ALL_REGIONS);
  const regions = [ALL_REGIONS, ...uniq(tenders.rows.map((tender) => tender.region)).sort()];
  const matches = tenders.rows.filter(
    (tender) =>
      [ALL_REGIONS, tender.region].includes(region) &&
      matchesSearch(searchText, tender.title, tender.description, tender.region),
  );

  const renderTender = (tender) => (
    <ListRow
      title={tender.title}
      subtitle={tender.region}
      onPress={() => navigation.navigate(ROUTES.Tender, { tender })}
    >
      <View style={styles.terms}>
        <AppText
          variant="bodyStrong"
          tone={tender.value_estimate === null ? "secondary" : "default"}
        >
          {formatTenderValue(tender)}
        </AppText>
        <ClosingBadge closingDate={tender.closes_at} />
      </View>
    </ListRow>
  );

  return (
    <AppScreen
      title="Tenders"
      subtitle={tenders.status === "ready" && `${tenders.rows.length} open`}
    >
      <ListBody
        list={tenders}
        rows={matches}
        renderRow={renderTender}
        header={
          tenders.rows.length > 0 && (
            <>
              <SampleBanner />
              <SearchField
                label="Search tenders"
                placeholder="Search tenders"
                value={searchText}
                onChangeText={setSearchText}
              />
              <FilterChips
                options={regions.map((value) => ({ value, label: value }))}
                value={region}
                onChange={setRegion}
              />
            </>
          )
        }
        empty={{
          icon: "briefcase-search-outline",
          title: "No tenders found",
          message: "Try other words or another region, or pull down to refresh.",
          compact: tenders.rows.length > 0,
        }}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  terms: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
