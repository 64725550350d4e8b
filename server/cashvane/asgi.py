"""The production API entry point: `uvicorn cashvane.asgi:app`."""

import gc

from cashvane.app import create_app
from cashvane.production import create_production_runtime

app = create_app(create_production_runtime())
# A full garbage collection would otherwise pause a request to scan every module's objects.
gc.freeze()
