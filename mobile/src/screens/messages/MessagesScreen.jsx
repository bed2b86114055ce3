import { getThreadScope, matchesSearch } from "@threadmark/domain";
import { orderBy } from "es-toolkit";
import { useState } from "react";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useToday } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { useThreads } from "../../hooks/useThreads.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import SiteSheet from "../shared/SiteSheet.jsx";
import ThreadRow from "./ThreadRow.jsx";

export default function MessagesScreen({ navigation }) {
  const { company, isReadOnly } = useSession();
  const today = useToday();
  const threads = useThreads();
  const [searchText, setSearchText] = useState("");
  const [isChoosingSite, setIsChoosingSite] = useState(false);

  const hasThreads = threads.rows.length > 0;
  const matches = threads.rows.filter(({ title, subtitle, last_message }) =>
    matchesSearch(searchText, title, subtitle, last_message.preview),
  );
  const openThread = (scope) => navigation.navigate(ROUTES.Thread, getThreadScope(scope));
  const newAction = isReadOnly
    ? undefined
    : {
        label: "New message",
        icon: "message-plus-outline",
        onPress: () => setIsChoosingSite(true),
      };
  const empty = hasThreads
    ? {
        icon: "magnify",
        title: "Nothing found",
        message: `No thread matches "${searchText}".`,
        compact: true,
      }
    : {
        icon: "message-text-outline",
        title: "No messages yet",
        message: "Each site and each pin has a thread, and what is said there stays on the record.",
        action: newAction,
      };

  return (
    <AppScreen
      title="Messages"
      subtitle={company.name}
      floatingAction={
        (hasThreads || threads.status === "unavailable") &&
        newAction && <FloatingAction {...newAction} />
      }
    >
      <ListBody
        list={threads}
        rows={orderBy(matches, ["last_message_at"], ["desc"])}
        renderRow={(thread) => (
          <ThreadRow thread={thread} today={today} onPress={() => openThread(thread)} />
        )}
        header={
          hasThreads && (
            <SearchField
              label="Search threads"
              placeholder="Search threads"
              value={searchText}
              onChangeText={setSearchText}
            />
          )
        }
        empty={empty}
      />
      <SiteSheet
        visible={isChoosingSite}
        title="Which site is it about?"
        mapOptions={(options) =>
          options.map((option) => ({ ...option, icon: "office-building-outline" }))
        }
        emptyMessage="You have no sites yet."
        onSelect={(site_id) => openThread({ site_id })}
        onDismiss={() => setIsChoosingSite(false)}
      />
    </AppScreen>
  );
}
