import { searchRates, sortRates } from "@threadmark/domain";
import { useDeferredValue, useMemo, useState } from "react";

const PAGE_SIZE = 100;

/** Searches `rates`, and gives the matches a page at a time: `showMore` adds the next. */
export function useRateSearch(rates, recentCodeKeys) {
  const [searchText, setSearchText] = useState("");
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const deferredSearchText = useDeferredValue(searchText);
  const sortedRates = useMemo(() => sortRates(rates), [rates]);
  const matches = useMemo(
    () => searchRates(sortedRates, deferredSearchText, recentCodeKeys),
    [sortedRates, deferredSearchText, recentCodeKeys],
  );

  return {
    searchText,
    rows: matches.slice(0, shownCount),
    changeSearchText(text) {
      setSearchText(text);
      setShownCount(PAGE_SIZE);
    },
    showMore() {
      if (shownCount < matches.length) setShownCount(shownCount + PAGE_SIZE);
    },
  };
}
