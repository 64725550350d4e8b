import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from cashvane.bank_link.interface import TransientBankError
from tests.bank_link.support import ScriptedBank
from tests.fixtures.bank import serve_app


@pytest.fixture(scope="module")
def certificate_file(tmp_path_factory):
    """A self-signed certificate and its key, used by both the server and the client."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=test")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), True)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)
    return path


@pytest.fixture(scope="module")
def mutual_tls_bank(certificate_file):
    bank = ScriptedBank()
    with serve_app(
        bank.app,
        ssl_certfile=certificate_file,
        ssl_ca_certs=str(certificate_file),
        ssl_cert_reqs=ssl.CERT_REQUIRED,
    ) as port:
        bank.url = f"https://127.0.0.1:{port}"
        yield bank


def test_client_certificate_is_presented(mutual_tls_bank, certificate_file):
    consent = mutual_tls_bank.link(
        client_certificate_file=certificate_file, certificate_authority_file=certificate_file
    )

    assert len(consent.sync().snapshots) == 1


@pytest.mark.parametrize("setting", ["client_certificate_file", "certificate_authority_file"])
def test_handshake_fails_unless_both_sides_are_trusted(mutual_tls_bank, certificate_file, setting):
    with pytest.raises(TransientBankError):
        mutual_tls_bank.link(**{setting: certificate_file}).sync()
