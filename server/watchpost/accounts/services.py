from dataclasses import asdict, dataclass

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction
from django.utils import timezone

from watchpost.accounts.deletion import lock_and_delete
from watchpost.accounts.errors import EmailInUseError, InvalidCredentialsError
from watchpost.accounts.mail import send_confirmation_mail, send_password_reset_mail
from watchpost.accounts.models import AuthSession, User, get_session_expiry
from watchpost.accounts.tasks import enqueue_mail
from watchpost.accounts.throttling import (
    clear_failed_sign_ins,
    throttle_password_check,
    throttle_password_reset,
    throttle_sign_up,
)
from watchpost.accounts.tokens import TokenPair, get_session_for_refresh_token, issue_tokens


@dataclass(frozen=True)
class Client:
    """The network address and the language of a request's sender."""

    address: str
    language: str


@dataclass(frozen=True)
class AuthResult(TokenPair):
    user: User


def sign_up(*, name: str, email: str, password: str, client: Client) -> AuthResult:
    """Create an unconfirmed account with a session, and mail its confirmation link."""
    throttle_sign_up(client_address=client.address, email=email)
    with transaction.atomic():
        try:
            user = User.objects.create_user(
                email, password, name=name, terms_accepted_at=timezone.now()
            )
        except IntegrityError as error:
            raise EmailInUseError from error
        enqueue_mail(send_confirmation_mail, user.id)
        return _start_session(user, client)


def sign_in(*, email: str, password: str, client: Client) -> AuthResult:
    with throttle_password_check(client_address=client.address, email=email):
        user = authenticate(username=email, password=password)
        if user is None:
            raise InvalidCredentialsError
    return _start_session(user, client)


def refresh_session(*, refresh_token: str, client: Client) -> TokenPair:
    """Extend the token's session and return new tokens.

    refresh_token stays valid, so that a client can repeat the request after a lost response.
    """
    session = get_session_for_refresh_token(refresh_token)
    AuthSession.objects.filter(id=session.id).update(expires_at=get_session_expiry())
    _record_client_language(session.user, client)
    return issue_tokens(session)


def sign_out(session: AuthSession) -> None:
    """Revoke both tokens. Dependent apps remove the session's device and close its WebSocket."""
    session.delete()


def revoke_sessions(user: User) -> None:
    user.auth_sessions.all().delete()


def update_account(user: User, **changes: str) -> None:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    # Saving every field could undo a concurrent password reset or deactivation.
    user.save(update_fields=changes)


def delete_account(user: User) -> None:
    """Delete user. Dependent apps delete their rows by cascade, and their files on post_delete."""
    lock_and_delete(user)


def confirm_email(user: User) -> None:
    if not user.is_email_confirmed:
        user.email_confirmed_at = timezone.now()
        user.save(update_fields=["email_confirmed_at"])


def request_password_reset(*, email: str, client: Client) -> None:
    """Mail a reset link when email belongs to an active account."""
    throttle_password_reset(client_address=client.address, email=email)
    if user := User.objects.filter(email=email, is_active=True).first():
        enqueue_mail(send_password_reset_mail, user.id)


@transaction.atomic
def reset_password(*, user: User, password: str, client_address: str) -> None:
    """Set the password of a user who opened a mailed link, which also confirms the address."""
    user.set_password(password)
    user.save(update_fields=["password"])
    confirm_email(user)
    revoke_sessions(user)
    clear_failed_sign_ins(client_address=client_address, email=user.email)


@transaction.atomic
def _start_session(user: User, client: Client) -> AuthResult:
    # A password reset may have revoked all sessions while the old password was being verified.
    locked_users = User.objects.select_for_update(no_key=True)
    if not locked_users.filter(id=user.id, password=user.password).exists():
        raise InvalidCredentialsError
    _record_client_language(user, client)
    session = AuthSession.objects.create(user=user)
    return AuthResult(**asdict(issue_tokens(session)), user=user)


def _record_client_language(user: User, client: Client) -> None:
    if user.client_language != client.language:
        update_account(user, client_language=client.language)
