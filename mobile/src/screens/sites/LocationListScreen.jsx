import { isAdmin, matchesSearch, SITE_LEVELS } from "@threadmark/domain";
import { partition } from "es-toolkit";
import { useState } from "react";
import Button from "../../components/ui/Button.jsx";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { combineLists } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import LocationMenu from "./LocationMenu.jsx";
import LocationRow from "./LocationRow.jsx";

// A shorter list is quicker to scan than to search. Floors are in level order, so more of them are.
const MIN_SEARCHABLE_COUNTS = { sites: 4, buildings: 6, floors: 15, drawings: 6 };

/**
 * One level of the hierarchy: `locations` of `collection`, in order. `getRowProps(location)` gives a
 * LocationRow's props, and `empty` has a `message` for each of admins and others. The rows do not
 * wait for `summaryList`, the state of their pin counts.
 */
export default function LocationListScreen({
  collection,
  locations,
  list,
  summaryList,
  heading,
  header,
  empty,
  addAction,
  getRowProps,
  onOpen,
  children,
  ...screenProps
}) {
  const { membership, isReadOnly } = useSession();
  const [searchText, setSearchText] = useState("");
  const [isShowingArchived, setIsShowingArchived] = useState(false);
  const [menuLocation, setMenuLocation] = useState(null);

  const canManage = isAdmin(membership) && !isReadOnly;
  const matches = locations.filter(({ name, address }) => matchesSearch(searchText, name, address));
  const [archivedMatches, currentMatches] = partition(matches, (location) => location.archived);
  const hasCurrentLocations = locations.some((location) => !location.archived);
  const sections = [
    { title: heading, rows: currentMatches },
    { title: "Archived", rows: isShowingArchived ? archivedMatches : [] },
  ];
  const isShowingRows = hasCurrentLocations || sections[1].rows.length > 0;

  const emptyProps = searchText
    ? {
        icon: "magnify",
        title: "Nothing found",
        message: `No ${SITE_LEVELS[collection].entity} matches "${searchText}".`,
        compact: true,
      }
    : {
        icon: empty.icon,
        title: empty.title,
        message: canManage ? empty.adminMessage : empty.message,
        action: canManage ? addAction : undefined,
      };

  // An operative's counts cover only the drawings that they were granted.
  const noPinsText =
    membership.role === "operative" && collection !== "drawings"
      ? "No pins shared with you"
      : "No pins yet";

  const renderRow = (location) => (
    <LocationRow
      location={location}
      noPinsText={summaryList.status === "ready" && noPinsText}
      onPress={location.archived ? undefined : () => onOpen(location)}
      onOpenMenu={canManage ? () => setMenuLocation(location) : undefined}
      {...getRowProps(location)}
    />
  );

  return (
    <AppScreen
      {...screenProps}
      floatingAction={canManage && isShowingRows && <FloatingAction {...addAction} />}
    >
      <ListBody
        list={{ ...combineLists(list, summaryList), status: list.status }}
        sections={sections}
        renderRow={renderRow}
        empty={emptyProps}
        header={
          isShowingRows && (
            <>
              {header}
              {locations.length >= MIN_SEARCHABLE_COUNTS[collection] && (
                <SearchField
                  label={`Search ${collection}`}
                  placeholder={`Search ${collection}`}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
            </>
          )
        }
        footer={
          isAdmin(membership) &&
          archivedMatches.length > 0 && (
            <Button
              variant="text"
              icon="archive-outline"
              label={
                isShowingArchived ? "Hide archived" : `Show archived (${archivedMatches.length})`
              }
              onPress={() => setIsShowingArchived(!isShowingArchived)}
            />
          )
        }
      />
      <LocationMenu
        collection={collection}
        location={menuLocation}
        onDismiss={() => setMenuLocation(null)}
      />
      {children}
    </AppScreen>
  );
}
