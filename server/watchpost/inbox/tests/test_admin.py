import pytest
from django.urls import reverse
from django.utils import timezone

from watchpost.events.tests.factories import EventFactory, EventImageFactory
from watchpost.inbox.tests.factories import ResolutionFactory


def fetch_event_page(admin_client, event):
    return admin_client.get(reverse("admin:events_event_change", args=[event.id]))


def test_list_shows_the_thumbnail(admin_client):
    image = EventImageFactory()
    EventFactory(analysis_done=True)

    page = admin_client.get(reverse("admin:events_event_changelist"))

    assert f"/images/{image.id}/thumbnail.jpg" in page.text


def test_event_page_links_to_the_full_image(admin_client):
    image = EventImageFactory()

    assert f"/images/{image.id}/full.jpg" in fetch_event_page(admin_client, image.event).text


def test_event_page_shows_a_reopened_resolution(admin_client):
    resolution = ResolutionFactory(note="Helmet is back on.", reopened_at=timezone.now())

    assert "Helmet is back on." in fetch_event_page(admin_client, resolution.event).text


def test_markup_from_a_source_stays_text(admin_client):
    markup = '"><script>alert(1)</script>'
    event = EventFactory(title=markup, body=markup, zone_name=markup)
    EventImageFactory(event=event)

    assert "<script>alert" not in fetch_event_page(admin_client, event).text


@pytest.mark.parametrize("action", ["change", "delete"])
def test_event_is_read_only(admin_client, action):
    url = reverse(f"admin:events_event_{action}", args=[EventFactory().id])

    assert admin_client.post(url, {"post": "yes"}).status_code == 403
