"""The production worker entry point: `celery --app cashvane.worker worker --beat`."""

from cashvane.production import create_production_runtime
from cashvane.tasks import create_worker

app = create_worker(create_production_runtime())
