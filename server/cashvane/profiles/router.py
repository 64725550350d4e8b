from fastapi import APIRouter

from cashvane.dependencies import AppRuntime, CurrentProfile, CurrentUser, DatabaseSession
from cashvane.profiles import service
from cashvane.profiles.schemas import (
    ProfileCreation,
    ProfileResponse,
    ProfileUpdate,
    create_profile_response,
)

router = APIRouter(tags=["profile"])


@router.get("/profile")
async def get_profile(user: CurrentUser, profile: CurrentProfile) -> ProfileResponse:
    return create_profile_response(user, profile)


@router.put("/profile")
def save_profile(
    body: ProfileCreation, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> ProfileResponse:
    """Finish onboarding."""
    return create_profile_response(user, service.save_profile(session, runtime, user.id, body))


@router.patch("/profile")
def update_profile(
    body: ProfileUpdate,
    user: CurrentUser,
    profile: CurrentProfile,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> ProfileResponse:
    return create_profile_response(user, service.update_profile(session, runtime, profile, body))


@router.delete("/account", status_code=204)
def delete_user(user: CurrentUser, session: DatabaseSession, runtime: AppRuntime) -> None:
    """Delete the user with all their data, and revoke every bank link."""
    service.delete_user(session, runtime, user)
