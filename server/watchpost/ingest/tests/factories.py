import factory

from watchpost.ingest.models import FrigateConnection
from watchpost.sites.models import SourceKind
from watchpost.sites.tests.factories import EventSourceFactory


class FrigateConnectionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FrigateConnection

    source = factory.SubFactory(EventSourceFactory, kind=SourceKind.FRIGATE)
    mqtt_host = "broker.example"
    api_url = "http://frigate.example:5000"
    helmet_model = "headgear"
    helmet_violation_class = "bare_head"
