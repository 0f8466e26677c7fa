from watchpost.sites.services.invitations import (
    accept_invitation,
    accept_invitation_with_sign_up,
    send_invitation,
)
from watchpost.sites.services.sources import (
    create_source,
    find_source_by_token,
    hash_source_token,
    rotate_source_token,
)

__all__ = [
    "accept_invitation",
    "accept_invitation_with_sign_up",
    "create_source",
    "find_source_by_token",
    "hash_source_token",
    "rotate_source_token",
    "send_invitation",
]
