"""A local FDX and OAuth server for development, tests and benchmarks."""
