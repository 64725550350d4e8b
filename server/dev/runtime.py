"""The development Runtime: production code with the fake mailer. `dev.stack` sets its variables."""

from pathlib import Path

from cashvane.bank_link.institutions import load_bank_links
from cashvane.classification.rule_based import RuleBasedClassifier
from cashvane.logs import configure_logging
from cashvane.runtime import Runtime, create_runtime
from cashvane.settings import ProductionSettings
from dev.mailer import FakeMailer


class DevelopmentSettings(ProductionSettings):
    state_directory: Path
    log_level: int


def create_development_runtime(settings: DevelopmentSettings) -> Runtime:
    configure_logging(settings.log_level)
    bank_links = load_bank_links(settings.institutions_file, settings.link_redirect_uri)
    mailer = FakeMailer(settings.state_directory)
    return create_runtime(settings, mailer, bank_links, RuleBasedClassifier())
