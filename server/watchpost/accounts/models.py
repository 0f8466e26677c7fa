import uuid
from datetime import datetime, timedelta
from typing import Any, ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

SESSION_LIFETIME = timedelta(days=90)
MAX_NAME_LENGTH = 150
MAX_PASSWORD_LENGTH = 1024


class Language(models.TextChoices):
    ENGLISH = "en", "English"
    HUNGARIAN = "hu", "Magyar"
    GERMAN = "de", "Deutsch"


class UserLocale(models.TextChoices):
    ENGLISH = "en", "English"
    HUNGARIAN = "hu", "Magyar"
    GERMAN = "de", "Deutsch"
    SYSTEM = "system", _("Same as the phone")


class UserTheme(models.TextChoices):
    SYSTEM = "system", _("Same as the phone")
    LIGHT = "light", _("Light")
    DARK = "dark", _("Dark")


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        """Return the form in which addresses are stored and compared: trimmed and lowercase."""
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save(using=self._db)
        return user

    def create_superuser(self, email: str, password: str | None = None, **fields: Any) -> "User":
        """Create an administrator, whose address counts as confirmed by the server's operator."""
        return self.create_user(
            email,
            password,
            is_staff=True,
            is_superuser=True,
            email_confirmed_at=timezone.now(),
            **fields,
        )


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(_("e-mail address"), unique=True)
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    locale = models.CharField(
        _("language"), max_length=6, choices=UserLocale, default=UserLocale.SYSTEM
    )
    # The Accept-Language of the app's latest sign-in or token refresh.
    client_language = models.CharField(
        max_length=2, choices=Language, default=Language.ENGLISH, editable=False
    )
    theme = models.CharField(
        _("appearance"), max_length=6, choices=UserTheme, default=UserTheme.SYSTEM
    )
    is_active = models.BooleanField(
        _("active"), default=True, help_text=_("An inactive user is signed out and cannot sign in.")
    )
    is_staff = models.BooleanField(
        _("administrator"), default=False, help_text=_("Can sign in to these administration pages.")
    )
    email_confirmed_at = models.DateTimeField(_("address confirmed"), null=True, blank=True)
    terms_accepted_at = models.DateTimeField(_("terms accepted"), null=True, blank=True)
    created_at = models.DateTimeField(_("created"), default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"
    REQUIRED_FIELDS: ClassVar[list[str]] = ["name"]

    class Meta:
        verbose_name = _("user")
        verbose_name_plural = _("users")
        constraints = (models.UniqueConstraint(Lower("email"), name="user_email_lowercase_unique"),)

    def clean(self) -> None:
        super().clean()
        self.email = User.objects.normalize_email(self.email)

    @property
    def is_email_confirmed(self) -> bool:
        return self.email_confirmed_at is not None

    def get_language(self) -> str:
        """Return the language code of this user's mail."""
        return self.client_language if self.locale == UserLocale.SYSTEM else self.locale

    def get_full_name(self) -> str:
        return self.name


def get_session_expiry() -> datetime:
    """Return the expiry time of a session that is created or refreshed now."""
    return timezone.now() + SESSION_LIFETIME


class AuthSessionQuerySet(models.QuerySet["AuthSession"]):
    def filter_active(self) -> Self:
        return self.filter(expires_at__gt=timezone.now(), user__is_active=True)


class AuthSession(models.Model):
    """One sign-in. Both JWTs carry its id, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="auth_sessions", verbose_name=_("user")
    )
    created_at = models.DateTimeField(_("signed in"), default=timezone.now, editable=False)
    expires_at = models.DateTimeField(_("expires"), default=get_session_expiry, db_index=True)

    objects = AuthSessionQuerySet.as_manager()

    class Meta:
        verbose_name = _("session")
        verbose_name_plural = _("sessions")

    def __str__(self) -> str:
        return str(self.id)


class ThrottleCounter(models.Model):
    """The attempts of one client address or account in the current throttle window."""

    key = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.key


class PendingMailQuerySet(models.QuerySet["PendingMail"]):
    def filter_due(self) -> Self:
        return self.filter(next_attempt_at__lte=timezone.now())


class PendingMail(models.Model):
    """A row of the transactional outbox: a mail that the mail server has not accepted yet.

    It stores the call that sends the mail and not its text, so the table contains no valid link.
    """

    function_path = models.CharField(max_length=200)
    object_id = models.UUIDField()
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    objects = PendingMailQuerySet.as_manager()

    def __str__(self) -> str:
        return f"{self.function_path}({self.object_id})"
