from contextlib import contextmanager

import httpx

from tests.helpers.events import connect_events, receive_event_type
from tests.helpers.records import JPEG_BYTES, PHOTO_ID, build_record


class Device(httpx.Client):
    """A signed-in HTTP client."""

    def __init__(self, base_url, token, account_id):
        super().__init__(
            base_url=base_url,
            headers={"Authorization": f"Bearer {token}"},
            timeout=30,
            # The tests use no TLS, and loading the CA bundle is slow.
            verify=False,
        )
        self.token = token
        self.account_id = account_id

    def send_push(self, records):
        return self.post("/sync/push", json={"records": records})

    def push_records(self, *records):
        """Push `records` and return the rejected ones."""
        return self.send_push(records).raise_for_status().json()["rejected"]

    def send_pull(self, since=None):
        return self.get("/sync/pull", params={"since": since} if since else {})

    def pull_page(self, since=None):
        return self.send_pull(since).raise_for_status().json()

    def pull_records(self, since=None):
        """Return the records of every page after `since`."""
        page = self.pull_page(since)
        records = page["records"]
        while page["hasMore"]:
            page = self.pull_page(page["since"])
            records += page["records"]
        return records

    def upload_photo(self, content=JPEG_BYTES, photo_id=PHOTO_ID):
        files = {"file": ("photo.jpg", content, "image/jpg")}
        return self.put(f"/media/{photo_id}", files=files)

    def download_photo(self, photo_id=PHOTO_ID):
        return self.get(f"/media/{photo_id}")

    def add_photo(self, content=JPEG_BYTES, photo_id=PHOTO_ID):
        """Push a photo record of project-1, then upload `content`."""
        self.push_records(
            build_record(kind="photo", id=photo_id, projectId="project-1")
        )
        return self.upload_photo(content, photo_id)

    @contextmanager
    def subscribe_to_events(self):
        with connect_events(self.base_url) as websocket:
            websocket.send(self.token)
            assert receive_event_type(websocket) == "ready"
            yield websocket
