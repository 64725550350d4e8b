import jwt

from tests.fixtures.owners import Owner


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/sign-out").raise_for_status()
    assert owner.get("/profile").status_code == 401


def test_sign_out_keeps_the_other_devices_signed_in(owner, client, runtime):
    second_device = Owner(client, runtime, owner.email)
    owner.post("/auth/sign-out").raise_for_status()
    assert second_device.get("/profile").status_code == 200


def test_idle_session_expires(owner, clock):
    clock.advance(days=61)
    assert owner.get("/profile").json()["code"] == "unauthenticated"


def test_use_extends_the_session(owner, clock):
    clock.advance(days=50)
    owner.get("/profile")
    clock.advance(days=50)
    assert owner.get("/profile").status_code == 200


def test_token_signed_with_another_key_is_refused(owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    owner.token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))
    assert owner.get("/profile").status_code == 401


def test_data_routes_require_onboarding(client, runtime):
    response = Owner(client, runtime, "new@example.com").get("/transactions")
    assert (response.status_code, response.json()["code"]) == (409, "onboarding_required")
