"""The activity of the built-in logins, generated from the calendar."""
