from uuid import UUID

from sqlalchemy import ColumnElement, case, or_, true
from sqlmodel import Session, col, func, select, update

from cashvane.accounts.models import Account
from cashvane.categories.models import Category, CategoryRule, Taxonomy
from cashvane.categories.schemas import CategoryCreation, CategoryUpdate
from cashvane.categories.suggestions import IS_UNCATEGORIZED, refresh_suggestions
from cashvane.categories.taxonomy import get_category_keys
from cashvane.classification.interface import Classifier
from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode
from cashvane.events.schemas import Resource
from cashvane.ingestion.models import DroppedTransaction
from cashvane.profiles.models import Profile
from cashvane.transactions.models import MonthlySum, Transaction
from cashvane.transactions.search import fold_search_text
from cashvane.unit_of_work import record_change

MAX_CATEGORY_COUNT = 200


def list_categories(session: Session, profile: Profile) -> list[Category]:
    """Return the current set in its own order, then the others by name. Merged ones are absent."""
    categories = session.exec(
        select(Category).where(
            Category.user_id == profile.user_id, col(Category.merged_into_id).is_(None)
        )
    )
    keys = get_category_keys(profile.business_type)

    def get_sort_key(category: Category) -> tuple[int, str]:
        index = keys.index(category.key) if category.key in keys else len(keys)
        return index, fold_search_text(category.name or category.key or "")

    return sorted(categories, key=get_sort_key)


def count_transactions_by_category(session: Session, user_id: UUID) -> dict[UUID, int]:
    rows = session.exec(
        select(MonthlySum.category_id, func.sum(MonthlySum.row_count))
        .join(Category, col(Category.id) == MonthlySum.category_id)
        .join(Account, col(Account.id) == MonthlySum.account_id)
        .where(Account.user_id == user_id)
        .group_by(col(MonthlySum.category_id))
    )
    return dict(rows.all())


def get_category(session: Session, user_id: UUID, category_id: UUID) -> Category:
    category = session.get(Category, category_id)
    if category is None or category.user_id != user_id:
        message = f"category_id={category_id} does not exist."
        raise ApiError(404, ErrorCode.CATEGORY_NOT_FOUND, message)
    return category


def resolve_category(session: Session, user_id: UUID, category_id: UUID) -> Category:
    """Return the category, or the one that it was merged into."""
    category = get_category(session, user_id, category_id)
    if category.merged_into_id:
        return session.get_one(Category, category.merged_into_id)
    return category


def get_category_for_update(session: Session, user_id: UUID, category_id: UUID) -> Category:
    lock_user_data(session, user_id)
    category = get_category(session, user_id, category_id)
    if category.merged_into_id:
        message = f"category_id={category_id} was merged into another category."
        raise ApiError(404, ErrorCode.CATEGORY_NOT_FOUND, message)
    return category


def require_unique_name(name: str, other_categories: list[Category]) -> None:
    existing_names = {fold_search_text(other.name) for other in other_categories if other.name}
    if fold_search_text(name) in existing_names:
        raise ApiError(409, ErrorCode.CATEGORY_NAME_TAKEN, "Another category has this name.")


def create_category(session: Session, profile: Profile, creation: CategoryCreation) -> Category:
    lock_user_data(session, profile.user_id)
    categories = list_categories(session, profile)
    if len(categories) >= MAX_CATEGORY_COUNT:
        message = f"The limit is {MAX_CATEGORY_COUNT} categories."
        raise ApiError(409, ErrorCode.CATEGORY_LIMIT_REACHED, message)
    require_unique_name(creation.name, categories)
    category = Category(user_id=profile.user_id, taxonomy=Taxonomy.CUSTOM, **creation.model_dump())
    session.add(category)
    record_change(session, profile.user_id, Resource.CATEGORIES)
    return category


def update_category(
    session: Session,
    classifier: Classifier,
    profile: Profile,
    category_id: UUID,
    changes: CategoryUpdate,
) -> Category:
    category = get_category_for_update(session, profile.user_id, category_id)
    if changes.name:
        others = [other for other in list_categories(session, profile) if other.id != category_id]
        require_unique_name(changes.name, others)
        category.name = changes.name
    if changes.archived is not None:
        category.archived = changes.archived
        # Archiving changes only its own suggestions; any row may match a restored category.
        is_affected = _is_suggested(category_id) if changes.archived else true()
        refresh_suggestions(session, classifier, profile, IS_UNCATEGORIZED, is_affected)
    record_change(session, profile.user_id, Resource.CATEGORIES)
    return category


def merge_category(session: Session, user_id: UUID, source_id: UUID, target_id: UUID) -> Category:
    """Move everything that refers to the source to the target, and return the target."""
    source = get_category_for_update(session, user_id, source_id)
    target = resolve_category(session, user_id, target_id)
    if target.id == source.id or target.kind != source.kind or target.archived:
        message = f"target_id={target_id} must be another active category of kind {source.kind}."
        raise ApiError(409, ErrorCode.CATEGORY_MERGE_INVALID, message)
    # One statement, because a second update of a row checks all of its foreign keys again.
    columns = (col(Transaction.category_id), col(Transaction.suggested_category_id))
    session.exec(
        update(Transaction)
        .where(or_(*(column == source.id for column in columns)))
        .values(
            {column: case((column == source.id, target.id), else_=column) for column in columns}
        )
        .execution_options(synchronize_session=False)
    )
    references = (
        (DroppedTransaction, col(DroppedTransaction.category_id)),
        (CategoryRule, col(CategoryRule.category_id)),
        (CategoryRule, col(CategoryRule.replaced_category_id)),
        (Category, col(Category.merged_into_id)),
    )
    for table, column in references:
        session.exec(update(table).where(column == source.id).values({column: target.id}))
    source.merged_into_id = target.id
    source.archived = True
    record_change(session, user_id, Resource.CATEGORIES, Resource.TRANSACTIONS, Resource.RULES)
    return target


def delete_category(
    session: Session, classifier: Classifier, profile: Profile, category_id: UUID
) -> None:
    """Delete a category that no transaction has, together with its rules and suggestions."""
    category = get_category_for_update(session, profile.user_id, category_id)
    if row_count := count_transactions_by_category(session, profile.user_id).get(category_id):
        message = f"category_id={category_id} has {row_count} transactions; archive or merge it."
        raise ApiError(409, ErrorCode.CATEGORY_IN_USE, message)
    session.exec(
        update(Transaction)
        .where(_is_suggested(category_id))
        .values(suggested_category_id=None, suggestion_confidence=None, suggestion_reason=None)
    )
    session.delete(category)
    refresh_suggestions(session, classifier, profile, IS_UNCATEGORIZED, _is_suggested(None))
    record_change(
        session, profile.user_id, Resource.CATEGORIES, Resource.TRANSACTIONS, Resource.RULES
    )


def _is_suggested(category_id: UUID | None) -> ColumnElement[bool]:
    """Match the rows whose suggestion is `category_id`; None matches those without one."""
    return col(Transaction.suggested_category_id) == category_id
