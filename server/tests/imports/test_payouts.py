from tests.imports.support import get_skip_reasons, preview_csv

AIRBNB_HEADER = "Date,Type,Confirmation Code,Start Date,Nights,Amount,Host Fee"
BOOKING_HEADER = "Book number,Check-in,Check-out,Status,Price,Commission amount"


def list_figures(preview):
    return [(item.nights, str(item.amount), str(item.platform_fee)) for item in preview.bookings]


def test_airbnb_file_without_an_end_date_uses_the_nights():
    preview = preview_csv(AIRBNB_HEADER, "11/14/2026,Reservation,HM1,11/13/2026,3,970.00,30.00")

    assert list_figures(preview) == [(3, "1000.00", "30.00")]


def test_reversed_reservation_is_skipped_as_cancelled():
    preview = preview_csv(
        AIRBNB_HEADER,
        "11/14/2026,Reservation,HM1,11/13/2026,3,970.00,30.00",
        "11/15/2026,Reservation,HM1,11/13/2026,3,-970.00,-30.00",
    )

    assert (preview.bookings, get_skip_reasons(preview)) == ([], {2: "cancelled"})


def test_cancelled_stay_with_commission_keeps_its_charge():
    preview = preview_csv(BOOKING_HEADER, "1,2026-11-06,2026-11-09,cancelled,100 GBP,15 GBP")

    assert list_figures(preview) == [(3, "100.00", "15.00")]


def test_cancelled_stay_without_commission_is_skipped_despite_its_price():
    preview = preview_csv(BOOKING_HEADER, "1,2026-11-06,2026-11-09,cancelled_by_guest,100 GBP,")

    assert get_skip_reasons(preview) == {2: "cancelled"}
