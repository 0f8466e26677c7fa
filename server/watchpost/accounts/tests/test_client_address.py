import pytest

from watchpost.accounts.throttling import get_client_address


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"),
    [(0, "10.0.0.1"), (1, "203.0.113.5"), (2, "198.51.100.9")],
)
def test_only_entries_of_configured_proxies_are_trusted(
    rf, settings, proxy_count, expected_address
):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": proxy_count}
    headers = {"X-Forwarded-For": "192.0.2.66, 198.51.100.9, 203.0.113.5"}

    request = rf.get("/", headers=headers, REMOTE_ADDR="10.0.0.1")

    assert get_client_address(request) == expected_address


def test_forwarded_header_is_ignored_by_default(rf):
    request = rf.get("/", headers={"X-Forwarded-For": "192.0.2.66"}, REMOTE_ADDR="203.0.113.5")

    assert get_client_address(request) == "203.0.113.5"


def test_ipv6_clients_are_identified_by_their_network(rf):
    request = rf.get("/", REMOTE_ADDR="2001:db8:1:2:a:b:c:d")

    assert get_client_address(request) == "2001:db8:1:2::/64"


def test_ipv4_mapped_address_is_identified_as_ipv4(rf):
    assert get_client_address(rf.get("/", REMOTE_ADDR="::ffff:203.0.113.5")) == "203.0.113.5"
