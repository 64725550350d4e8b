"""The `BankLink` of an institution that serves the FDX API."""

import ssl
from collections.abc import Callable, Mapping
from contextlib import AbstractContextManager
from datetime import date

import httpx2

from cashvane.bank_link.api_client import FdxApiClient
from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.interface import BankTokens, LinkSession, SyncResult
from cashvane.bank_link.oauth import OAuthClient
from cashvane.bank_link.reader import ConsentReader
from cashvane.bank_link.transport import Transport, open_transport


class FdxBankLink:
    def __init__(self, institution: InstitutionConfiguration, redirect_uri: str) -> None:
        self.institution_id = institution.id
        self.institution_name = institution.name
        self._institution = institution
        self._oauth = OAuthClient(institution, redirect_uri)
        self._ssl_context = _create_ssl_context(institution)

    def create_link_session(self) -> LinkSession:
        return self._oauth.create_link_session()

    def exchange_code(self, code: str, code_verifier: str) -> BankTokens:
        with self._open_transport() as transport:
            return self._oauth.exchange_code(transport, code, code_verifier)

    def sync_transactions(
        self,
        cursor: str | None,
        *,
        tokens: BankTokens,
        save_tokens: Callable[[BankTokens], None],
        today: date,
        oldest_pending_dates: Mapping[str, date],
    ) -> SyncResult:
        with self._open_transport() as transport:
            client = FdxApiClient(self._institution, transport, self._oauth, tokens, save_tokens)
            reader = ConsentReader(client, self._institution, today)
            return reader.read_accounts(cursor, oldest_pending_dates)

    def remove_link(self, tokens: BankTokens) -> None:
        with self._open_transport() as transport:
            self._oauth.revoke_tokens(transport, tokens)

    def _open_transport(self) -> AbstractContextManager[Transport]:
        return open_transport(self._ssl_context, self._institution.timeout_seconds)


def _create_ssl_context(institution: InstitutionConfiguration) -> ssl.SSLContext:
    if institution.certificate_authority_file:
        context = ssl.create_default_context(cafile=institution.certificate_authority_file)
    else:
        context = httpx2.create_ssl_context()
    if institution.client_certificate_file:
        context.load_cert_chain(institution.client_certificate_file)
    return context
