"""The development worker entry point, which reports to `dev.stack` when it accepts jobs."""

import os

from celery import signals

from cashvane.tasks import create_worker
from dev.processes import get_ready_file
from dev.runtime import DevelopmentSettings, create_development_runtime

settings = DevelopmentSettings.model_validate({})
app = create_worker(create_development_runtime(settings))


@signals.worker_ready.connect
def report_readiness(**_: object) -> None:
    get_ready_file(settings.state_directory, os.getpid()).touch()
