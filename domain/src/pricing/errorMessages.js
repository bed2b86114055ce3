export const PRICING_ERROR_MESSAGES = {
  quantity_out_of_range: "Enter a quantity over 0 and no more than 99,999.",
  unit_price_out_of_range: "Enter a price from £0.00 to £99,999,999.99.",
  price_total_too_large: "The total is too large to record. Check the quantities.",
  rate_lines_invalid: "This work could not be priced because its rate lines are not valid.",
  rate_unknown: "This work could not be priced because a rate is not in your company's schedule.",
};
