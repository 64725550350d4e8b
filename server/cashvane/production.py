from cashvane.auth.mailer import SmtpMailer
from cashvane.bank_link.institutions import load_bank_links
from cashvane.classification.rule_based import RuleBasedClassifier
from cashvane.logs import configure_logging
from cashvane.runtime import Runtime, create_runtime
from cashvane.settings import ProductionSettings, SmtpSettings, load_settings


def create_production_runtime() -> Runtime:
    settings = load_settings(ProductionSettings)
    mailer = SmtpMailer(load_settings(SmtpSettings))
    bank_links = load_bank_links(settings.institutions_file, settings.link_redirect_uri)
    configure_logging()
    return create_runtime(settings, mailer, bank_links, RuleBasedClassifier())
