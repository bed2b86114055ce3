import { getErrorMessage } from "@threadmark/domain";
import { FlatList, StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import Banner from "./Banner.jsx";
import ListStateView from "./ListStateView.jsx";
import { useBodyContentStyle } from "./screenLayout.js";
import SectionHeading from "./SectionHeading.jsx";
import { useRefreshControl } from "./useRefreshControl.jsx";

const READY_LIST = { status: "ready" };
const getRowId = (row) => row.id;

function buildItems(sections, getRowKey) {
  return sections.flatMap((section, sectionIndex) => {
    const sectionKey = section.title ?? sectionIndex;
    const rowItems = section.rows.map((row, index) => ({
      key: `${sectionKey}/${getRowKey(row, index)}`,
      row,
      index,
      section,
    }));
    const hasHeading = section.title && rowItems.length > 0;
    return hasHeading ? [{ key: sectionKey, heading: section.title }, ...rowItems] : rowItems;
  });
}

export default function ListBody({
  list = READY_LIST,
  rows = [],
  sections = [{ rows }],
  renderRow,
  getRowKey = getRowId,
  header,
  footer,
  empty,
  skeleton,
  contentStyle,
  ...flatListProps
}) {
  const bodyContentStyle = useBodyContentStyle();
  const refreshControl = useRefreshControl(list.refresh, list.isRefreshing);
  const items = buildItems(sections, getRowKey);
  const hasStaleRows = list.status === "error" && items.length > 0;

  const renderItem = ({ item }) =>
    item.heading ? (
      <SectionHeading title={item.heading} />
    ) : (
      renderRow(item.row, item.index, item.section)
    );

  const listHeader = (header || hasStaleRows) && (
    <View style={styles.stack}>
      {hasStaleRows && (
        <Banner
          rounded
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(list.error)}
          action={{ label: "Retry", onPress: () => list.refresh() }}
        />
      )}
      {header}
    </View>
  );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={9}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={[bodyContentStyle, contentStyle]}
      ListHeaderComponent={listHeader || null}
      ListFooterComponent={footer ? <View style={styles.stack}>{footer}</View> : null}
      ListEmptyComponent={
        <ListStateView list={list} isEmpty={Boolean(empty)} empty={empty} skeleton={skeleton} />
      }
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.md } });
