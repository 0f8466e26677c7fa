"""The ids and credentials of a site that LocalStack.create_site has created."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Member:
    user_id: str
    email: str
    password: str
    access_token: str
    # One per device, alternately iOS and Android across the site.
    push_tokens: list[str]

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.access_token}"}


@dataclass(frozen=True)
class Site:
    id: str
    source_token: str
    members: list[Member]

    @property
    def source_headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.source_token}"}
