"""Response bodies. Totals are in the base currency, rounded to its digits."""
