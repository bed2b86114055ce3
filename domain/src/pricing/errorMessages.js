const ROW_ERROR_MESSAGES = {
  rate_code_missing: "No code.",
  rate_code_is_date: "Excel has turned the code into a date. Format the column as text.",
  rate_code_conflict: "The same code is on another row with different details.",
  rate_code_repeated: "Repeats an earlier row, which is used instead.",
  rate_description_missing: "No description.",
  rate_text_too_long: "The code, description or unit is too long.",
  rate_row_too_wide: "More cells than the other rows. Put text that has a comma in quotes.",
  rate_price_missing: "No price.",
  rate_price_not_a_number: "The price is not an amount in pounds.",
  rate_price_is_percentage: "The price is a percentage, not an amount.",
  rate_price_ambiguous: "The price could be thousands or a decimal. Write it with its pence.",
  rate_price_out_of_range: "The price is negative, under a penny or too large.",
};

const FILE_ERROR_MESSAGES = {
  rate_file_empty: "There is nothing in this file.",
  rate_file_too_large: "This file is over 10 MB. Save the rates in a file of their own.",
  rate_workbook_too_large:
    "This workbook is too large to open. Copy the rates into a new workbook and upload that.",
  rate_file_unsupported:
    "This is not a CSV or XLSX file, or it has a password. Save it as CSV or XLSX and try again.",
  rate_file_unreadable: "This workbook is damaged. Open it in Excel, save it and try again.",
  rate_file_quote_unmatched: ({ row_number }) =>
    `Row ${row_number} has a quotation mark out of place. Correct it and try again.`,
  rate_columns_required: "Choose the columns that hold the code, description and price.",
};

export const PRICING_ERROR_MESSAGES = {
  ...ROW_ERROR_MESSAGES,
  ...FILE_ERROR_MESSAGES,
  quantity_out_of_range: "Enter a quantity over 0 and no more than 99,999.",
  unit_price_out_of_range: "Enter a price from £0.00 to £99,999,999.99.",
  price_total_too_large: "The total is too large to record. Check the quantities.",
  rate_lines_invalid: "This work could not be priced because its rate lines are not valid.",
  rate_unknown: "This work could not be priced because a rate is not in your company's schedule.",
  rate_code_in_use: ({ code }) => `There is already a rate with the code ${code}.`,
  rate_superseded: "Someone has just changed or retired this rate. Go back and open it again.",
  rate_count_exceeded: "A schedule can hold up to 20,000 rates.",
  rate_schedule_changed:
    "Someone has changed the schedule since this preview, so nothing was imported. Check it again.",
};
