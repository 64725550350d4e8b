from typing import Annotated

from fastapi import APIRouter, File, Query
from fastapi.responses import StreamingResponse

from cashvane.dependencies import AppRuntime, CurrentProfile, DatabaseSession, Today
from cashvane.statements import export, importing, preview
from cashvane.statements.reader.errors import MAX_FILE_BYTES
from cashvane.statements.schemas import ImportResult, PreviewStep, StatementImport, StatementUpload
from cashvane.transactions.filters import TransactionFilters

# The file, plus the other form fields.
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 128 * 1024

router = APIRouter(tags=["statements"])


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


@router.post("/statements/preview", max_body_size=MAX_UPLOAD_BYTES)
def preview_statement(
    upload: Annotated[StatementUpload, File()],
    profile: CurrentProfile,
    session: DatabaseSession,
    today: Today,
) -> PreviewStep:
    """Return the next choice that the owner must make, or the summary. Nothing is stored."""
    return preview.preview_statement(session, profile, upload, today)


@router.post("/statements/import", max_body_size=MAX_UPLOAD_BYTES)
def import_statement(
    request: Annotated[StatementImport, File()],
    profile: CurrentProfile,
    session: DatabaseSession,
    runtime: AppRuntime,
    today: Today,
) -> ImportResult:
    """Store the statement in one database transaction. Repeating the request is safe."""
    return importing.import_statement(session, runtime, profile, request, today)


@router.get("/transactions/export", response_class=CsvResponse)
def export_transactions(
    filters: Annotated[TransactionFilters, Query()],
    profile: CurrentProfile,
    runtime: AppRuntime,
    today: Today,
) -> CsvResponse:
    return CsvResponse(
        export.stream_export(runtime, profile, filters),
        headers={"Content-Disposition": f'attachment; filename="cashvane-{today}.csv"'},
    )
