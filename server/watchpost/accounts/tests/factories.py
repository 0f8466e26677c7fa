import factory
from django.utils import timezone

from watchpost.accounts.models import AuthSession, User

PASSWORD = "violet-lantern-47"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    class Params:
        unconfirmed = factory.Trait(email_confirmed_at=None)
        administrator = factory.Trait(is_staff=True, is_superuser=True)

    email = factory.Sequence(lambda index: f"operator{index}@example.com")
    name = factory.Sequence(lambda index: f"Operator {index}")
    password = factory.django.Password(PASSWORD)
    email_confirmed_at = factory.LazyFunction(timezone.now)
    terms_accepted_at = factory.LazyFunction(timezone.now)


class AuthSessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AuthSession

    user = factory.SubFactory(UserFactory)
