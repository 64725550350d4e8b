"""Pure functions behind the reports. None of them reads the database or the clock."""
