from fastapi import APIRouter, Depends

from cashvane.dependencies import AppRuntime, get_caller
from cashvane.rates.amounts import get_currency_digits
from cashvane.rates.schemas import Currency, CurrencyList

router = APIRouter(tags=["rates"], dependencies=[Depends(get_caller)])


@router.get("/currencies")
async def list_currencies(runtime: AppRuntime) -> CurrencyList:
    """List the currencies that have exchange rates, and so can be the base currency."""
    return CurrencyList(
        currencies=[
            Currency(code=code, digits=get_currency_digits(code))
            for code in runtime.rates.currencies
        ]
    )
