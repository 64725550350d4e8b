"""Reads statements saved as delimited text: CSV, TSV and their variants."""
