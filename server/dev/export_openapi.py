"""Writes the OpenAPI file: `python -m dev.export_openapi [OUTPUT_FILE]`."""

import json
import sys
from pathlib import Path

from cashvane.app import create_api

DEFAULT_OUTPUT_FILE = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    output_file = Path(sys.argv[1]) if len(sys.argv) > 1 else DEFAULT_OUTPUT_FILE
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_file.write_text(f"{document}\n", encoding="utf-8")
