"""The `BankLink` of an institution that serves the FDX API."""

import ssl
from collections.abc import Callable, Mapping
from datetime import date

from cashvane.bank_link.api_client import FdxApiClient
from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.event_loop import run_coroutine
from cashvane.bank_link.interface import BankTokens, LinkSession, SyncResult
from cashvane.bank_link.oauth import OAuthClient
from cashvane.bank_link.reader import ConsentReader
from cashvane.bank_link.transport import Transport


class FdxBankLink:
    def __init__(self, institution: InstitutionConfiguration, redirect_uri: str) -> None:
        self.institution_id = institution.id
        self.institution_name = institution.name
        self._institution = institution
        self._transport = Transport(_create_ssl_context(institution), institution.timeout_seconds)
        self._oauth = OAuthClient(institution, self._transport, redirect_uri)

    def create_link_session(self) -> LinkSession:
        return self._oauth.create_link_session()

    def exchange_code(self, code: str, code_verifier: str) -> BankTokens:
        return run_coroutine(self._oauth.exchange_code(code, code_verifier))

    def sync_transactions(
        self,
        cursor: str | None,
        *,
        tokens: BankTokens,
        save_tokens: Callable[[BankTokens], None],
        today: date,
        oldest_pending_dates: Mapping[str, date],
    ) -> SyncResult:
        client = FdxApiClient(self._institution, self._transport, self._oauth, tokens, save_tokens)
        reader = ConsentReader(client, self._institution, today)
        return run_coroutine(reader.read_accounts(cursor, oldest_pending_dates))

    def remove_link(self, tokens: BankTokens) -> None:
        run_coroutine(self._oauth.revoke_tokens(tokens))


def _create_ssl_context(institution: InstitutionConfiguration) -> ssl.SSLContext:
    context = ssl.create_default_context(cafile=institution.certificate_authority_file)
    if institution.client_certificate_file:
        context.load_cert_chain(institution.client_certificate_file)
    return context
