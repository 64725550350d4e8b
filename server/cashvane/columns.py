"""The base class and column types that the tables share."""

from enum import StrEnum

from sqlalchemy import Column, Enum
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class TableModel(SQLModel):
    """Base class of every table; importing it applies the constraint naming convention."""


def create_enum_column(
    enum_class: type[StrEnum], name: str, *, primary_key: bool = False
) -> Column[str]:
    """Return a non-null column that stores member values, checked by the constraint `name`."""
    enum_type = Enum(
        enum_class,
        name=name,
        native_enum=False,
        create_constraint=True,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(enum_type, nullable=False, primary_key=primary_key)
