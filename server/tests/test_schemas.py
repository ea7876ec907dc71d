from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter

from deedbook.schemas import MAX_AMOUNT, Amount

AMOUNT_ADAPTER = TypeAdapter(Amount)


@given(st.integers(0, int(MAX_AMOUNT * 100)))
def test_amount_is_serialized_with_two_decimals(cents):
    amount = AMOUNT_ADAPTER.validate_python(str((Decimal(cents) / 100).normalize()))

    assert AMOUNT_ADAPTER.dump_python(amount, mode="json") == f"{cents // 100}.{cents % 100:02}"
