from tests.helpers.events import receive_close_code
from tests.helpers.media import list_media_files
from tests.helpers.responses import get_error


def test_deletion_erases_the_rows_of_the_account(device, database):
    device.add_photo().raise_for_status()

    device.delete("/account").raise_for_status()

    for table_name in ("accounts", "device_sessions", "records", "media_files"):
        assert database.execute(f"SELECT * FROM {table_name}").fetchall() == []


def test_deletion_erases_photo_files(device, media_directory):
    device.add_photo().raise_for_status()

    device.delete("/account").raise_for_status()

    assert list_media_files(media_directory) == []


def test_deletion_signs_out_other_devices(server, device):
    server.sign_in().delete("/account").raise_for_status()

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_deletion_closes_event_sockets(server, device):
    with device.subscribe_to_events() as websocket:
        server.sign_in().delete("/account").raise_for_status()

        assert receive_close_code(websocket) == 4401


def test_sign_in_after_deletion_creates_a_new_account(server, device):
    device.delete("/account").raise_for_status()

    assert server.sign_in().account_id != device.account_id
