import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { MINUTE_MS } from "@threadmark/domain";
import { useState } from "react";

const DEFAULT_OPTIONS = {
  queries: {
    // Every read of a document is billed, so only age or the Refresh button repeats one.
    staleTime: 5 * MINUTE_MS,
    refetchOnWindowFocus: false,
    retry: false,
    networkMode: "always",
    // Comparing two results of 50,000 rows costs more than rendering one page of them.
    structuralSharing: false,
  },
  mutations: { networkMode: "always" },
};

/** A cache that lasts until this unmounts. Give it a `key` per user, so that none sees another's. */
export default function QueryCacheProvider({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
