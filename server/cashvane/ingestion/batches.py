"""The input and the result of ingestion."""

from collections.abc import Sequence
from dataclasses import dataclass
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


@dataclass(frozen=True, slots=True)
class IngestionResult:
    inserted_count: int
    updated_count: int
    deleted_count: int

    @property
    def has_changes(self) -> bool:
        return self.inserted_count + self.updated_count + self.deleted_count > 0
