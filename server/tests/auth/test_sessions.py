import jwt
import pytest

from tests.helpers.records import PHOTO_ID
from tests.helpers.responses import get_error


def replace_token(device, secret, **claim_overrides):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    token = jwt.encode(claims | claim_overrides, jwt.Key.load(secret, "HS256"), "HS256")
    device.headers["Authorization"] = f"Bearer {token}"


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("DELETE", "/auth/session"),
        ("DELETE", "/account"),
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
        ("PUT", f"/media/{PHOTO_ID}"),
        ("GET", f"/media/{PHOTO_ID}"),
    ],
)
def test_route_requires_a_valid_token(server, method, path, headers):
    response = server.client.request(method, path, headers=headers)

    assert get_error(response) == (401, "unauthorized")


def test_expired_token_is_refused(device, settings):
    replace_token(device, settings["token_secret"], exp=1)

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_token_signed_with_another_secret_is_refused(device):
    replace_token(device, "another-secret-0123456789abcdefghij")

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_sign_out_revokes_the_token(device):
    device.delete("/auth/session").raise_for_status()

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(server, device):
    server.sign_in().delete("/auth/session").raise_for_status()

    assert device.send_pull().status_code == 200
