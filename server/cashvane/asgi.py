"""The production API entry point: `uvicorn cashvane.asgi:app`."""

from cashvane.app import create_app
from cashvane.production import create_production_runtime

app = create_app(create_production_runtime())
