"""Reads the bytes of an OFX or CSV statement. Pure: no database, clock or network."""
