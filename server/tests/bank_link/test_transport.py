import socket

from tests.bank_link.support import TOKENS, TRANSACTIONS_PATH, LinkedConsent, create_bank_link


def test_paging_key_arrives_unchanged(scripted_bank):
    key = "a+b/c== %41&é"
    first_page = {"page": {"nextPageKey": key}, "transactions": []}
    scripted_bank.set_replies(TRANSACTIONS_PATH, first_page, {"transactions": []})

    scripted_bank.link().sync()

    assert scripted_bank.requests[-1].query_params["pageKey"] == key


def test_requests_go_through_the_proxy_of_the_environment(scripted_bank, monkeypatch):
    monkeypatch.setenv("http_proxy", scripted_bank.url)
    monkeypatch.setenv("no_proxy", "")
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        bank_link = create_bank_link(f"http://127.0.0.1:{closed_socket.getsockname()[1]}")

        assert len(LinkedConsent(bank_link, TOKENS).sync().snapshots) == 1
