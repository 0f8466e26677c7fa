"""A user with a site of their own, one resource of every kind and every kind of credential."""

import secrets
from dataclasses import dataclass
from enum import StrEnum, auto
from urllib.parse import parse_qs, urlsplit

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator

from watchpost.accounts.links import build_signed_link
from watchpost.accounts.models import AuthSession
from watchpost.accounts.tests.factories import AuthSessionFactory
from watchpost.accounts.tokens import issue_tokens
from watchpost.analysis.authentication import build_download_url
from watchpost.events.renditions import Rendition
from watchpost.events.signing import build_image_url
from watchpost.events.tests.factories import EventFactory, EventImageFactory
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.push.services import snooze_camera
from watchpost.push.tests.factories import DeviceFactory
from watchpost.sites.tests.factories import CameraFactory, InvitationFactory
from watchpost.uploads.authentication import issue_upload_token
from watchpost.uploads.tests.helpers import start_upload, upload_video


class CredentialKind(StrEnum):
    ACCESS_TOKEN = auto()
    REFRESH_TOKEN = auto()
    UPLOAD_TOKEN = auto()
    SOURCE_TOKEN = auto()
    SERVICE_TOKEN = auto()
    IMAGE_SIGNATURE = auto()
    VIDEO_SIGNATURE = auto()
    CONFIRMATION_TOKEN = auto()
    RESET_TOKEN = auto()
    INVITATION_TOKEN = auto()


@dataclass(frozen=True)
class Tenant:
    session: AuthSession
    # The values of the placeholders in a Route.
    parameters: dict[str, object]
    credentials: dict[CredentialKind, str]


def create_tenant():
    session = AuthSessionFactory()
    user = session.user
    source_token = secrets.token_urlsafe(16)
    camera = CameraFactory(source__token=source_token)
    event = EventFactory(site=camera.source.site, source=camera.source, camera=camera)
    image = EventImageFactory(event=event)
    message = MessageFactory(user=user, event=event)
    snooze_camera(membership=message.membership, camera_id=camera.id, duration_minutes=30)
    invitation = InvitationFactory(site=event.site)
    upload = start_upload(user)
    video = upload_video(user)

    tokens = issue_tokens(session)
    image_url = build_image_url(image.id, Rendition.THUMBNAIL)
    video_url = build_download_url(video.id)
    confirmation_url = build_signed_link("confirm-email", user.id)
    invitation_url = build_signed_link("accept-invitation", invitation.id)
    return Tenant(
        session=session,
        parameters={
            "user_id": user.id,
            "email": user.email,
            "camera_id": camera.id,
            "device_id": DeviceFactory(session=session).id,
            "image_id": image.id,
            "rendition": Rendition.THUMBNAIL,
            "expires": _get_query_value(image_url, "expires"),
            "invitation_id": invitation.id,
            "message_id": message.id,
            "upload_id": upload.id,
            "part_number": 1,
            "video_id": video.id,
        },
        credentials={
            CredentialKind.ACCESS_TOKEN: tokens.access_token,
            CredentialKind.REFRESH_TOKEN: tokens.refresh_token,
            CredentialKind.UPLOAD_TOKEN: issue_upload_token(upload_id=upload.id, session=session),
            CredentialKind.SOURCE_TOKEN: source_token,
            CredentialKind.SERVICE_TOKEN: settings.ANALYSIS_SERVICE_TOKEN,
            CredentialKind.IMAGE_SIGNATURE: _get_query_value(image_url, "signature"),
            CredentialKind.VIDEO_SIGNATURE: _get_query_value(video_url, "signature"),
            CredentialKind.CONFIRMATION_TOKEN: _get_query_value(confirmation_url, "token"),
            CredentialKind.RESET_TOKEN: default_token_generator.make_token(user),
            CredentialKind.INVITATION_TOKEN: _get_query_value(invitation_url, "token"),
        },
    )


def _get_query_value(url, name):
    return parse_qs(urlsplit(url).query)[name][0]
