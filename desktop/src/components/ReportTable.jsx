import { Column } from "primereact/column";
import { DataTable } from "primereact/datatable";
import { useEffect, useMemo, useRef, useState } from "react";
import { parseSort, sortRows } from "../data/sortRows.js";

const PAGE_SIZE = 50;

/**
 * A sortable table that renders one page of `rows`, however many there are. `columns` are the props
 * of PrimeReact's Column; one with a `field` sorts by it. A caller that gives `onSort` sorts
 * `rows` itself.
 */
export default function ReportTable({ label, rows, columns, sort, onSort, ...tableProps }) {
  const [ownSort, setOwnSort] = useState(null);
  const activeSort = onSort ? sort : ownSort;
  const sortedRows = useMemo(() => sortRows(rows, ownSort), [rows, ownSort]);
  const [page, setPage] = useState({ first: 0 });
  // Another sort or another number of rows starts again from the first page.
  const listKey = `${activeSort}:${rows.length}`;
  const first = page.listKey === listKey ? page.first : 0;
  const { field, direction } = parseSort(activeSort);

  const tableRef = useRef(null);
  useEffect(() => tableRef.current.resetScroll(), [first, listKey]);

  function handleSort({ sortField, sortOrder }) {
    (onSort ?? setOwnSort)(sortOrder ? `${sortOrder < 0 ? "-" : ""}${sortField}` : null);
  }

  return (
    <DataTable
      ref={tableRef}
      className="report-table"
      pt={{ table: { "aria-label": label } }}
      lazy
      dataKey="id"
      value={sortedRows.slice(first, first + PAGE_SIZE)}
      totalRecords={rows.length}
      scrollable
      scrollHeight="flex"
      cellMemo={false}
      paginator={rows.length > PAGE_SIZE}
      paginatorTemplate="CurrentPageReport FirstPageLink PrevPageLink NextPageLink LastPageLink"
      currentPageReportTemplate="{first} to {last} of {totalRecords}"
      rows={PAGE_SIZE}
      first={first}
      onPage={(event) => setPage({ first: event.first, listKey })}
      removableSort
      sortField={field}
      sortOrder={direction}
      onSort={handleSort}
      {...tableProps}
    >
      {columns.map((column, index) => (
        <Column key={index} sortable={Boolean(column.field)} {...column} />
      ))}
    </DataTable>
  );
}
