from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from cashvane.auth.mailer import MailError
from cashvane.auth.models import SignInCode
from cashvane.auth.service import delete_expired_records
from cashvane.unit_of_work import open_session

EMAIL = "owner@example.com"


class FailingMailer:
    async def send_sign_in_code(self, email, code, language):
        raise MailError("SMTP delivery failed.")


@pytest.fixture
def request_code(client):
    return lambda email=EMAIL: client.post("/auth/code", json={"email": email})


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def code(request_code, runtime):
    request_code().raise_for_status()
    return runtime.mailer.codes_by_email[EMAIL]


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_first_sign_in_returns_no_profile(verify_code, code):
    assert verify_code(code).raise_for_status().json()["profile"] is None


def test_later_sign_in_returns_a_token_for_the_same_user(create_owner, verify_code, code, client):
    create_owner(EMAIL, business_name="Corner Cafe")
    token = verify_code(code).json()["token"]
    response = client.get("/profile", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["business_name"] == "Corner Cafe"


def test_address_is_trimmed_and_case_insensitive(verify_code, code):
    assert verify_code(code, email="  Owner@Example.COM ").json()["email"] == EMAIL


@pytest.mark.parametrize("email", ["owner", "a@example.com\r\nBcc: b@example.com", "a\0@b.com"])
def test_malformed_address_is_refused(request_code, email):
    assert get_refusal(request_code(email)) == (422, "invalid_request")


def test_wrong_code_is_refused(verify_code, wrong_code):
    assert get_refusal(verify_code(wrong_code)) == (401, "code_invalid")


def test_code_expires_after_ten_minutes(verify_code, code, clock):
    clock.advance(minutes=10)
    assert get_refusal(verify_code(code)) == (401, "code_expired")


def test_code_works_once(verify_code, code):
    verify_code(code).raise_for_status()
    assert verify_code(code).status_code == 401


def test_code_does_not_work_for_another_address(request_code, verify_code, code):
    assert verify_code(code, email="other@example.com").status_code == 401


def test_new_code_supersedes_the_earlier_one(request_code, verify_code, runtime, monkeypatch):
    for number in (111111, 222222):
        monkeypatch.setattr("secrets.randbelow", lambda _, number=number: number)
        request_code()
    assert [verify_code(code).status_code for code in ("111111", "222222")] == [401, 200]


def test_fifth_attempt_can_succeed(verify_code, code, wrong_code):
    for _ in range(4):
        verify_code(wrong_code)
    assert verify_code(code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_right_code(verify_code, code, wrong_code):
    for _ in range(5):
        verify_code(wrong_code)
    assert get_refusal(verify_code(code)) == (429, "too_many_attempts")


def test_parallel_guesses_cannot_exceed_the_attempt_limit(verify_code, wrong_code):
    with ThreadPoolExecutor(20) as executor:
        statuses = [
            response.status_code for response in executor.map(verify_code, [wrong_code] * 20)
        ]
    assert sorted(statuses) == [401] * 5 + [429] * 15


def test_requests_are_limited_per_address(request_code):
    statuses = [request_code().status_code for _ in range(7)]
    assert statuses == [204] * 6 + [429]


def test_requests_are_limited_per_client(request_code, runtime):
    runtime.settings.sign_in_hourly_limit_per_client = 2
    statuses = [request_code(f"owner{index}@example.com").status_code for index in range(3)]
    assert statuses == [204, 204, 429]


def test_rate_limit_ends_after_an_hour(request_code, clock):
    for _ in range(6):
        request_code()
    clock.advance(hours=1)
    assert request_code().status_code == 204


def test_reply_does_not_reveal_whether_the_account_exists(request_code, owner):
    known, unknown = request_code(owner.email), request_code("nobody@example.com")
    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_neither_code_nor_address_is_stored_in_plain_text(runtime, code):
    with open_session(runtime) as session:
        stored_values = session.exec(select(SignInCode)).one().model_dump().values()
    assert {code, EMAIL}.isdisjoint(stored_values)


def test_mail_failure_is_reported(request_code, runtime):
    runtime.mailer = FailingMailer()
    assert get_refusal(request_code()) == (503, "mail_unavailable")


def test_mail_failure_keeps_the_earlier_code_valid(request_code, verify_code, code, runtime):
    runtime.mailer = FailingMailer()
    request_code()
    assert verify_code(code).status_code == 200


def test_cleanup_deletes_codes_outside_the_rate_limit_window(runtime, code, clock):
    clock.advance(minutes=61)
    with open_session(runtime) as session:
        delete_expired_records(session, clock())
        assert session.exec(select(SignInCode)).all() == []
