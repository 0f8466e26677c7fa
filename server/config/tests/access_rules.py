"""Which credentials a route accepts, and how it responds to the others."""

from dataclasses import dataclass

from config.tests.tenants import CredentialKind as Kind


@dataclass(frozen=True)
class AccessRule:
    accepted_kinds: tuple[Kind, ...]
    # The status for a missing, revoked or wrong kind of credential.
    refusal_status: int = 401
    # The status for another tenant's credential. None where the request succeeds, because it
    # acts on the caller's own data or because all tenants share the credential.
    other_tenant_status: int | None = None


PUBLIC = AccessRule(())
ANY_USER = AccessRule((Kind.ACCESS_TOKEN,))
ANY_SESSION = AccessRule((Kind.REFRESH_TOKEN,))
ANY_SOURCE = AccessRule((Kind.SOURCE_TOKEN,))
ANALYSIS_WEBSITE = AccessRule((Kind.SERVICE_TOKEN,))
OWNER = AccessRule((Kind.ACCESS_TOKEN,), other_tenant_status=404)
UPLOADER = AccessRule((Kind.ACCESS_TOKEN, Kind.UPLOAD_TOKEN), other_tenant_status=404)
IMAGE_URL = AccessRule((Kind.IMAGE_SIGNATURE,), refusal_status=403, other_tenant_status=403)
VIDEO_URL = AccessRule((Kind.VIDEO_SIGNATURE,), refusal_status=403, other_tenant_status=403)
CONFIRMATION_LINK = AccessRule(
    (Kind.CONFIRMATION_TOKEN,), refusal_status=404, other_tenant_status=404
)
RESET_LINK = AccessRule((Kind.RESET_TOKEN,), refusal_status=404, other_tenant_status=404)
INVITATION_LINK = AccessRule((Kind.INVITATION_TOKEN,), refusal_status=404, other_tenant_status=404)
