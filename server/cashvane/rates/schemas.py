from cashvane.fields import ResponseModel


class Currency(ResponseModel):
    code: str
    digits: int


class CurrencyList(ResponseModel):
    currencies: list[Currency]
