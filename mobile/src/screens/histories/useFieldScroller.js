import { useCallback, useRef } from "react";

/** Scrolls to the view that was registered under a form field's name. */
export function useFieldScroller() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const views = useRef(new Map());

  const registerView = useCallback((name, view) => {
    views.current.set(name, view);
  }, []);

  function scrollToField(name) {
    views.current
      .get(name)
      ?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return { scrollViewRef, contentRef, registerView, scrollToField };
}
