import pytest
from django.urls import reverse
from django.utils import timezone

from watchpost.accounts.tests.factories import UserFactory
from watchpost.events.tests.factories import EventFactory, EventImageFactory
from watchpost.inbox.tests.factories import ResolutionFactory


@pytest.fixture(autouse=True)
def _sign_in_administrator(client, db):
    client.force_login(UserFactory(administrator=True))


def fetch_event_page(client, event):
    return client.get(reverse("admin:events_event_change", args=[event.id]))


def test_list_shows_the_thumbnail(client):
    image = EventImageFactory()
    EventFactory(analysis_done=True)

    page = client.get(reverse("admin:events_event_changelist"))

    assert f"/images/{image.id}/thumbnail.jpg" in page.text


def test_event_page_links_to_the_full_image(client):
    image = EventImageFactory()

    assert f"/images/{image.id}/full.jpg" in fetch_event_page(client, image.event).text


def test_event_page_shows_a_reopened_resolution(client):
    resolution = ResolutionFactory(note="Helmet is back on.", reopened_at=timezone.now())

    assert "Helmet is back on." in fetch_event_page(client, resolution.event).text


def test_markup_from_a_source_stays_text(client):
    markup = '"><script>alert(1)</script>'
    event = EventFactory(title=markup, body=markup, zone_name=markup)
    EventImageFactory(event=event)

    assert "<script>alert" not in fetch_event_page(client, event).text


@pytest.mark.parametrize("action", ["change", "delete"])
def test_event_is_read_only(client, action):
    url = reverse(f"admin:events_event_{action}", args=[EventFactory().id])

    assert client.post(url, {"post": "yes"}).status_code == 403
