import pytest

from tests.helpers import build_auth_headers


@pytest.mark.parametrize("path", ["/sync", "/missing", "/pay/unknown", "/dashboard/"])
def test_response_forbids_framing_sniffing_and_plain_http(client, rep, path):
    headers = client.get(path, headers=build_auth_headers(rep), buffered=True).headers

    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize("path", ["/sync", "/pay/unknown", "/unsubscribe/unknown"])
def test_data_and_link_pages_are_not_cached_or_sent_as_referrer(client, rep, path):
    headers = client.get(path, headers=build_auth_headers(rep)).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_server_without_https_sends_no_hsts(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", "http://localhost:8080")

    assert "Strict-Transport-Security" not in client.get("/health").headers
