"""The inputs and the result of ingestion."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from cashvane.bank_link.interface import BankTransaction


@dataclass(frozen=True, slots=True)
class TransactionBatch:
    """Transactions of one account, with unique references.

    `lists_all_pending` means that a stored pending row that is absent from the batch was dropped.
    `allows_reissued_references` means that a stored row may arrive under a new reference.
    """

    account_id: UUID
    transactions: Sequence[BankTransaction]
    lists_all_pending: bool = False
    allows_reissued_references: bool = False


class StoredTransaction(NamedTuple):
    """A Transaction, or with `is_dropped` a DroppedTransaction."""

    id: UUID
    reference: str
    posted_date: date
    amount: Decimal
    description: str
    pending: bool
    merchant_category_code: str | None = None
    is_edited: bool = False
    was_pending: bool = False
    is_dropped: bool = False


Match = tuple[StoredTransaction, BankTransaction]


@dataclass(frozen=True, slots=True)
class IngestionResult:
    inserted_count: int
    updated_count: int
    deleted_count: int
    # By the id of a deleted posted row, the edited pending row that replaced it.
    replacement_ids: Mapping[UUID, UUID] = field(default_factory=dict)

    @property
    def has_changes(self) -> bool:
        return self.inserted_count + self.updated_count + self.deleted_count > 0
