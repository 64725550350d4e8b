"""The development API entry point, which adds the mailbox route."""

import gc

from cashvane.app import create_app
from cashvane.errors import NotFoundError
from dev.mailer import FakeMailer
from dev.runtime import DevelopmentSettings, create_development_runtime

settings = DevelopmentSettings.model_validate({})
app = create_app(create_development_runtime(settings))
# As in cashvane.asgi, so that the benchmark measures what production runs.
gc.freeze()


@app.get("/dev/mailbox", include_in_schema=False)
def get_latest_code(email: str) -> dict[str, str]:
    code = FakeMailer(settings.state_directory).find_code(email)
    if code is None:
        raise NotFoundError("email", email)
    return {"code": code}
