from uuid import UUID

from sqlmodel import Session, col, delete

from cashvane.auth.models import User
from cashvane.auth.service import delete_codes
from cashvane.categories.category_sets import add_category_set, switch_category_set
from cashvane.connections.revocations import queue_user_revocations
from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode
from cashvane.events.schemas import Resource
from cashvane.profiles.models import Profile
from cashvane.profiles.schemas import ProfileCreation, ProfileUpdate
from cashvane.runtime import Runtime
from cashvane.unit_of_work import record_change


def require_supported_currency(runtime: Runtime, currency: str) -> None:
    if currency not in runtime.rates.currencies:
        raise ApiError(
            422, ErrorCode.CURRENCY_UNSUPPORTED, f"base_currency={currency} has no exchange rates."
        )


def save_profile(
    session: Session, runtime: Runtime, user_id: UUID, creation: ProfileCreation
) -> Profile:
    """Create the profile and its categories. A repeated request updates the profile instead."""
    lock_user_data(session, user_id)
    if profile := session.get(Profile, user_id):
        return update_profile(session, runtime, profile, ProfileUpdate(**creation.model_dump()))
    require_supported_currency(runtime, creation.base_currency)
    profile = Profile(user_id=user_id, **creation.model_dump())
    session.add(profile)
    add_category_set(session, profile)
    record_change(session, user_id, Resource.PROFILE, Resource.CATEGORIES)
    return profile


def update_profile(
    session: Session, runtime: Runtime, profile: Profile, update: ProfileUpdate
) -> Profile:
    if update.base_currency:
        require_supported_currency(runtime, update.base_currency)
    lock_user_data(session, profile.user_id)
    session.refresh(profile)
    previous_business_type = profile.business_type
    profile.sqlmodel_update(update.model_dump(exclude_none=True))
    switch_category_set(session, runtime, profile, previous_business_type)
    record_change(session, profile.user_id, Resource.PROFILE)
    return profile


def delete_user(session: Session, runtime: Runtime, user: User) -> None:
    """Delete every row of the user, through cascades, and queue the bank link revocations."""
    lock_user_data(session, user.id)
    queue_user_revocations(session, runtime, user.id)
    delete_codes(session, runtime, user.email)
    session.exec(delete(User).where(col(User.id) == user.id))
    # The event makes the user's other devices find that their sessions are revoked.
    record_change(session, user.id, Resource.PROFILE)
