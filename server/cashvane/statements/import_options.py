"""What an account remembers about its statements."""

from typing import Self

from pydantic import BaseModel

from cashvane.accounts.models import Account
from cashvane.statements.coverage import Period
from cashvane.statements.reader.decoding import StatementEncoding


class ImportOptions(BaseModel):
    """The content of `Account.import_options`."""

    answers: dict[str, str] = {}
    encoding: StatementEncoding | None = None
    # What the imported statements cover, sorted.
    periods: list[Period] = []
    # Connected accounts only: the bank's merchant key, by the statements' key where they differ.
    merchant_aliases: dict[str, str] = {}

    def merge_options(self, newer: "ImportOptions") -> Self:
        return self.model_copy(
            update={
                "answers": self.answers | newer.answers,
                "encoding": newer.encoding or self.encoding,
                "periods": sorted({*self.periods, *newer.periods}),
            }
        )


def get_import_options(account: Account | None) -> ImportOptions:
    return ImportOptions.model_validate(account.import_options if account else {})
