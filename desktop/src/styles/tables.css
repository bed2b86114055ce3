.table-card {
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
  padding: 0;
}
.page-table {
  flex: 1 0 340px;
}
.table-card-header {
  flex: none;
  min-height: 60px;
  padding: 10px 16px;
}
.report-table {
  flex: 1;
  height: auto;
  min-height: 0;
}
.report-table th {
  padding: 13px 6px 13px 14px;
  border-color: var(--border);
  background: var(--neutral-tint);
  color: var(--secondary-text);
  font-size: 0.93rem;
  font-weight: 600;
  white-space: nowrap;
}
.report-table td {
  height: 46px;
  padding: 4px 6px 4px 14px;
  border-color: var(--border);
  color: var(--text);
  overflow-wrap: break-word;
}
.report-table td[style*="right"] {
  font-variant-numeric: tabular-nums;
}
.report-table :is(th, td):last-child {
  padding-right: 16px;
}
.report-table tbody tr:last-child > td {
  border-bottom: 0;
}
.report-table :is(th, tr):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
  box-shadow: none;
}
.report-table tr.p-highlight {
  background: var(--primary-tint);
}
.report-table .p-sortable-column-icon {
  width: 11px;
  margin-left: 5px;
}
.report-table th[aria-sort="none"]:not(:hover, :focus-visible) .p-sortable-column-icon {
  opacity: 0;
}
.report-table th.p-align-right .p-column-header-content {
  flex-direction: row-reverse;
  justify-content: flex-start;
  gap: 5px;
}
.report-table .p-datatable-emptymessage td {
  padding: 40px;
  color: var(--secondary-text);
  text-align: center;
}
.report-table .p-datatable-row-expansion > td {
  padding: 8px 16px 16px 64px;
  background: var(--page);
}
.p-datatable-row-expansion .report-table {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 10px;
}
.p-paginator {
  justify-content: flex-end;
  padding: 2px 8px;
  border: 0;
  border-top: 1px solid var(--border);
  border-radius: 0;
}
.p-paginator-current {
  height: auto;
  margin-right: auto;
  color: var(--secondary-text);
  font-size: 0.93rem;
}
.p-paginator-element {
  min-width: 36px;
  height: 36px;
}
.two-line-cell {
  display: block;
  line-height: 1.3;
}
td > .two-line-cell {
  padding: 2px 0;
}
.asset-link {
  color: var(--primary-text);
  font-weight: 600;
}
.figure-link:hover {
  text-decoration: underline;
}
.no-wrap {
  white-space: nowrap;
}
.narrow-column {
  width: 56px;
}
/* The columns keep their widths whatever they hold, so one long name cannot squeeze the others. */
.fixed-table table {
  table-layout: fixed;
  min-width: 820px;
}
.pin-table {
  container-type: inline-size;
}
.truncated-text {
  display: block;
  max-width: 16cqi;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.findings {
  max-width: 32em;
  padding: 6px 0 6px 16px;
  list-style: disc;
}
.findings ::marker {
  color: var(--danger);
}
.totals {
  display: grid;
  grid-template-columns: 1fr minmax(120px, auto);
  gap: 4px 16px;
  padding: 14px 16px;
  border-top: 1px solid var(--border);
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.totals > :last-of-type {
  color: var(--text);
  font-size: 1.14rem;
  font-weight: 700;
}
