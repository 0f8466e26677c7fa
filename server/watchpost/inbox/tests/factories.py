import factory
from django.utils import timezone

from watchpost.accounts.tests.factories import UserFactory
from watchpost.events.tests.factories import EventFactory
from watchpost.inbox.models import Message, Resolution, ResolutionOutcome
from watchpost.sites.models import Membership


class MessageFactory(factory.django.DjangoModelFactory):
    """Creates the membership too. Set type, severity and time on the event: event__type=..."""

    class Meta:
        model = Message

    class Params:
        read = factory.Trait(read_at=factory.LazyFunction(timezone.now))

    user = factory.SubFactory(UserFactory)
    event = factory.SubFactory(EventFactory)
    type = factory.SelfAttribute("event.type")
    severity = factory.SelfAttribute("event.severity")
    occurred_at = factory.SelfAttribute("event.occurred_at")
    camera = factory.SelfAttribute("event.camera")
    is_unhandled = factory.SelfAttribute("event.is_resolvable")

    @factory.lazy_attribute
    def membership(self):
        if self.event.site is None:
            return None
        return Membership.objects.get_or_create(site=self.event.site, user=self.user)[0]


class ResolutionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Resolution

    event = factory.SubFactory(EventFactory)
    user = factory.SubFactory(UserFactory)
    outcome = ResolutionOutcome.RESOLVED
