import factory

from watchpost.accounts.tests.factories import UserFactory
from watchpost.sites.models import Camera, EventSource, Invitation, Membership, Site
from watchpost.sites.services import hash_source_token


class SiteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Site

    name = factory.Sequence(lambda index: f"Site {index}")


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    site = factory.SubFactory(SiteFactory)
    user = factory.SubFactory(UserFactory)


class InvitationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invitation

    site = factory.SubFactory(SiteFactory)
    email = factory.Sequence(lambda index: f"invitee{index}@example.com")


class EventSourceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = EventSource

    class Params:
        token = factory.Sequence(lambda index: f"source-token-{index}")

    site = factory.SubFactory(SiteFactory)
    name = factory.Sequence(lambda index: f"Source {index}")
    token_hash = factory.LazyAttribute(lambda source: hash_source_token(source.token))


class CameraFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Camera

    source = factory.SubFactory(EventSourceFactory)
    external_id = factory.Sequence(lambda index: f"camera-{index}")
    name = factory.Sequence(lambda index: f"Camera {index}")
