from uuid import UUID

from pydantic import Field

from cashvane.connections.models import ConnectionStatus
from cashvane.fields import InputText, RequestModel, ResponseModel


class Institution(ResponseModel):
    id: str
    name: str


class InstitutionList(ResponseModel):
    institutions: list[Institution]


class LinkSessionCreate(RequestModel):
    institution_id: InputText = Field(max_length=200)
    connection_id: UUID | None = Field(default=None, description="The connection to repair.")


class LinkSessionResponse(ResponseModel):
    authorization_url: str
    redirect_uri: str = Field(description="Where the bank redirects with `state` and `code`.")


class ConnectionCreate(RequestModel):
    state: InputText = Field(min_length=1, max_length=256)
    code: InputText = Field(min_length=1, max_length=4096)


class ConnectionResponse(ResponseModel):
    """A new link to an already connected login is merged by its first sync, which removes `id`."""

    id: UUID
    status: ConnectionStatus
