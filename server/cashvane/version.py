# Equal to the version in pyproject.toml. A new value also invalidates every stored forecast.
VERSION = "1.2.0"
