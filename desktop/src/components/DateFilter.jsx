import { formatDate, parseTypedDate, REPORT_DATE_RANGE } from "@threadmark/domain";
import { Calendar } from "primereact/calendar";
import { OverlayPanel } from "primereact/overlaypanel";
import { useRef } from "react";
import Icon from "./Icon.jsx";
import TypedFilter from "./TypedFilter.jsx";

// The calendar works in Dates of the browser's own time zone.
const toLocalDate = (date) => new Date(`${date}T00:00`);
const toCalendarDate = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toJSON().slice(0, 10);

/** A browser's own date input follows its language, and would show many British users month first. */
export default function DateFilter({ label, value, max = REPORT_DATE_RANGE.max, onChange }) {
  const overlayRef = useRef(null);
  const hasLimit = max !== REPORT_DATE_RANGE.max;

  function parseText(text) {
    const date = parseTypedDate(text);
    return date && date <= max ? date : null;
  }

  function handlePick(event) {
    overlayRef.current.hide();
    onChange(toCalendarDate(event.value));
  }

  return (
    <TypedFilter
      label={label}
      value={value}
      placeholder="dd/mm/yyyy"
      hint={`Type day/month/year${hasLimit ? `, up to ${formatDate(max)}` : ""}`}
      parseText={parseText}
      formatValue={formatDate}
      onChange={onChange}
    >
      <button
        className="field-button"
        aria-label={`Calendar for ${label}`}
        onClick={(event) => overlayRef.current.toggle(event)}
      >
        <Icon name="calendar" />
      </button>
      <OverlayPanel ref={overlayRef} className="calendar-panel">
        <Calendar
          inline
          value={value && toLocalDate(value)}
          minDate={toLocalDate(REPORT_DATE_RANGE.min)}
          maxDate={toLocalDate(max)}
          onChange={handlePick}
        />
      </OverlayPanel>
    </TypedFilter>
  );
}
