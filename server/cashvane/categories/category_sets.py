"""Gives a user the system categories of their business type."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, exists, update

from cashvane.categories.models import Category, CategoryRule
from cashvane.categories.reclassification import start_reclassification
from cashvane.categories.taxonomy import (
    PRIME_COST_GROUP,
    PRIME_COST_KEYS,
    get_category_keys,
    get_category_kind,
    get_taxonomy,
)
from cashvane.events.schemas import Resource
from cashvane.profiles.models import BusinessType, Profile
from cashvane.runtime import Runtime
from cashvane.transactions.flows import HAS_OWNER_CATEGORY
from cashvane.transactions.models import Transaction
from cashvane.unit_of_work import record_change


def add_category_set(session: Session, profile: Profile) -> None:
    """Insert the system categories that the user does not have."""
    rows = [
        Category(
            user_id=profile.user_id,
            key=key,
            kind=get_category_kind(key),
            taxonomy=get_taxonomy(profile.business_type),
            group=PRIME_COST_GROUP if key in PRIME_COST_KEYS else None,
        ).model_dump()
        for key in get_category_keys(profile.business_type)
    ]
    session.exec(insert(Category).values(rows).on_conflict_do_nothing())


def switch_category_set(
    session: Session, runtime: Runtime, profile: Profile, previous_business_type: BusinessType
) -> None:
    """Add the new set, archive the old set's unused categories and recompute suggestions."""
    previous_keys = set(get_category_keys(previous_business_type))
    current_keys = set(get_category_keys(profile.business_type))
    if previous_keys == current_keys:
        return
    add_category_set(session, profile)
    user_categories = update(Category).where(
        col(Category.user_id) == profile.user_id, col(Category.merged_into_id).is_(None)
    )
    session.exec(
        user_categories.where(col(Category.key).in_(current_keys - previous_keys)).values(
            archived=False
        )
    )
    # An automatic category on an unreviewed row is not a use: it is about to be recomputed.
    is_used_by_owner = exists().where(
        col(Transaction.category_id) == Category.id, HAS_OWNER_CATEGORY
    )
    is_used_by_rule = exists().where(col(CategoryRule.category_id) == Category.id)
    merged_category = aliased(Category)
    is_used_by_merge = exists().where(
        col(merged_category.merged_into_id) == Category.id,
        col(merged_category.key).in_(current_keys),
    )
    session.exec(
        user_categories.where(
            col(Category.key).in_(previous_keys - current_keys),
            ~(is_used_by_owner | is_used_by_rule | is_used_by_merge),
        ).values(archived=True)
    )
    start_reclassification(session, runtime, profile)
    record_change(session, profile.user_id, Resource.CATEGORIES, Resource.TRANSACTIONS)
