import { useMemo, useState } from "react";

/** Reaches the form's media grids by field key; the general grid's key is null. */
export function useMediaGrids() {
  const [grids] = useState(() => new Map());
  return useMemo(
    () => ({
      registerGrid(fieldKey, grid) {
        if (grid) grids.set(fieldKey, grid);
        else grids.delete(fieldKey);
      },
      openQuickCamera: (field) => grids.get(field.key)?.openCamera({ isQuick: true }),
      /** Files from the gallery join the draft one by one, after the picker has closed. */
      waitForImports: () => Promise.all([...grids.values()].map((grid) => grid.waitForImport())),
    }),
    [grids],
  );
}
