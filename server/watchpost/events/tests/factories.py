import io

import factory
from PIL import Image

from watchpost.accounts.tests.factories import UserFactory
from watchpost.events.models import Event, EventImage, EventType, Severity
from watchpost.sites.tests.factories import EventSourceFactory, SiteFactory


def encode_image(image, image_format="JPEG", **save_options):
    output = io.BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def build_jpeg(size=(640, 360), color="gray"):
    return encode_image(Image.new("RGB", size, color))


class EventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Event

    class Params:
        analysis_done = factory.Trait(
            type=EventType.ANALYSIS_DONE,
            site=None,
            source=None,
            source_name="yard.mp4",
            user=factory.SubFactory(UserFactory),
        )

    site = factory.SubFactory(SiteFactory)
    source = factory.SubFactory(EventSourceFactory, site=factory.SelfAttribute("..site"))
    source_name = ""
    type = EventType.PERSON_DETECTED
    severity = Severity.INFO


class EventImageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = EventImage

    event = factory.SubFactory(EventFactory)
    index = factory.LazyAttribute(lambda image: image.event.images.count())
    width = 640
    height = 360
    original = factory.django.FileField(filename="original.jpg", data=build_jpeg())
