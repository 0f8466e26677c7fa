import pytest
from django.utils import translation

from watchpost.events.models import EventType
from watchpost.events.tests.factories import EventFactory
from watchpost.events.texts import get_event_body, get_event_title


def get_texts(event, language="en"):
    with translation.override(language):
        return get_event_title(event), get_event_body(event)


def test_body_names_the_zone():
    event = EventFactory.build(type="zone_enter", zone_name="Substation")

    assert get_texts(event) == ("Restricted zone entry", "A person entered Substation.")


def test_body_is_complete_without_a_zone():
    event = EventFactory.build(type="zone_enter")

    assert get_event_body(event) == "A person entered a restricted zone."


def test_report_texts_name_the_kind_and_camera():
    event = EventFactory.build(type="report_ready", report_kind="heatmap", camera_name="Lobby")

    assert get_texts(event) == (
        "Heatmap ready",
        "The heatmap for Lobby is ready to view on the website.",
    )


def test_analysis_body_names_the_video():
    event = EventFactory.build(analysis_done=True, source_name="dock.mov")

    assert get_event_body(event) == "The results for dock.mov are ready to view on the website."


def test_texts_from_the_source_are_not_translated():
    event = EventFactory.build(title="Raised hand", body="100% %(name)s")

    assert get_texts(event, "de") == ("Raised hand", "100% %(name)s")


def test_format_characters_in_a_zone_name_stay_text():
    event = EventFactory.build(type="zone_exit", zone_name="%(name)s {0}")

    assert get_event_body(event) == "A person left %(name)s {0}."


@pytest.mark.parametrize("event_type", EventType.values)
def test_every_type_has_a_body_in_each_language(event_type):
    event = EventFactory.build(type=event_type, zone_name="Dock")

    assert len({get_texts(event, language)[1] for language in ("en", "de", "hu")}) == 3
