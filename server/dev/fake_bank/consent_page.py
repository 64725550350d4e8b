"""The page on which a customer chooses a login and allows or denies access."""

from html import escape
from pathlib import Path
from string import Template

from dev.fake_bank.built_in_logins import BUILT_IN_LOGINS

PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))
OPTION_TEMPLATE = Template(
    '<label class="option"><input type="radio" name="login" value="$login_id" $checked>'
    "<span><strong>$name</strong><small>$summary</small></span></label>"
)


def render_consent_page(institution_name: str) -> str:
    options = (
        OPTION_TEMPLATE.substitute(
            login_id=login_id,
            checked="checked" if index == 0 else "",
            name=escape(login.name),
            summary=escape(login.summary),
        )
        for index, (login_id, login) in enumerate(BUILT_IN_LOGINS.items())
    )
    return PAGE_TEMPLATE.substitute(
        institution_name=escape(institution_name), options="".join(options)
    )
