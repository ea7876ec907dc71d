import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import pytest

from deedbook.media.schemas import MAX_FILE_BYTES
from tests.support import (
    get_field_errors,
    list_media_files,
    post_media,
    set_subscription,
    upload_media,
)

CHUNK = b"x" * 1024 * 1024


def test_download_returns_the_uploaded_bytes(client):
    media_id = upload_media(client, b"%PDF-1.7 lease")

    assert client.get(f"/media/{media_id}").content == b"%PDF-1.7 lease"


def test_upload_uses_the_given_media_id(client):
    media_id = str(uuid4())

    assert post_media(client, b"photo", mediaId=media_id).json() == {"mediaId": media_id}


def test_repeated_upload_keeps_the_first_content(client):
    media_id = upload_media(client, b"first")

    post_media(client, b"second", mediaId=media_id).raise_for_status()

    assert client.get(f"/media/{media_id}").content == b"first"


def test_media_id_must_be_a_uuid(client):
    assert "mediaId" in get_field_errors(post_media(client, b"photo", mediaId="../lease"))


def test_download_of_foreign_file_returns_404(client, other_client):
    assert other_client.get(f"/media/{upload_media(client)}").status_code == 404


def test_upload_with_foreign_id_leaves_the_file_unchanged(client, other_client):
    media_id = upload_media(client, b"original")

    post_media(other_client, b"changed", mediaId=media_id)

    assert client.get(f"/media/{media_id}").content == b"original"


def test_download_requires_a_token(client, anonymous_client):
    assert anonymous_client.get(f"/media/{upload_media(client)}").status_code == 401


def test_upload_without_subscription_returns_402(client):
    set_subscription(client, "none")

    assert post_media(client, b"photo").status_code == 402


def test_download_works_without_subscription(client):
    media_id = upload_media(client)
    set_subscription(client, "none")

    assert client.get(f"/media/{media_id}").status_code == 200


def test_html_is_served_as_an_inert_attachment(client):
    response = client.post("/media", files={"file": ("a.html", b"<h1>Lease</h1>", "text/html")})

    headers = client.get(f"/media/{response.json()['mediaId']}").headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == "attachment"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_download_is_not_compressed(client):
    assert "Content-Encoding" not in client.get(f"/media/{upload_media(client, CHUNK)}").headers


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_size_limit_is_exact(client, excess_bytes, expected_status):
    response = post_media(client, b"x" * (MAX_FILE_BYTES + excess_bytes))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("length_headers", "expected_chunk_count"),
    [({"Content-Length": str(100 * len(CHUNK))}, 0), ({}, 21)],
)
def test_oversized_body_is_not_read_to_its_end(app, client, length_headers, expected_chunk_count):
    chunk_count = 0

    async def stream_body():
        nonlocal chunk_count
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="scan"\r\n\r\n'
        for _ in range(100):
            chunk_count += 1
            yield CHUNK

    headers = length_headers | {
        "Authorization": client.headers["Authorization"],
        "Content-Type": "multipart/form-data; boundary=b",
    }
    streaming_client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")

    response = asyncio.run(streaming_client.post("/media", content=stream_body(), headers=headers))

    assert (response.status_code, chunk_count) == (413, expected_chunk_count)


def test_upload_above_quota_is_refused_and_leaves_no_file(client, services):
    services.settings.media_quota_bytes = 4

    assert get_field_errors(post_media(client, b"12345")) == {"file": "quota_exceeded"}
    assert list_media_files(services) == []


def test_concurrent_uploads_cannot_exceed_the_quota(client, services):
    services.settings.media_quota_bytes = 10

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda _: post_media(client, b"12345"), range(6)))

    assert client.get("/media/usage").json() == {"usedBytes": 10, "quotaBytes": 10}


def test_failed_write_leaves_no_file(client, services, monkeypatch):
    def fail_sync(descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr("os.fsync", fail_sync)

    with pytest.raises(OSError, match="No space"):
        post_media(client, b"photo")
    assert list_media_files(services) == []
