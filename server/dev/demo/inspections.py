"""A completed move-in, and a move-out of the same house that has reached the kitchen."""

from typing import Any

from deedbook.inspection_items.service import INSPECTION_ITEMS
from deedbook.inspections.service import INSPECTIONS
from deedbook.sync.writer import AccountWriter
from dev.demo.records import derive_demo_id, subtract_months, write_demo_record

ITEMS_BY_ROOM = {
    "Lounge": ["Walls and ceiling", "Floor", "Doors and windows", "Lights and sockets"],
    "Kitchen": ["Walls and ceiling", "Oven and hob", "Cupboards", "Sink and taps"],
    "Bathroom": ["Walls and ceiling", "Bath and shower", "Basin and taps", "Toilet"],
    "Bedroom 1": ["Walls and ceiling", "Floor", "Doors and windows", "Cupboards"],
    "Keys and meters": ["Keys and remotes", "Electricity meter", "Water meter"],
}

Findings = dict[tuple[str, str], dict[str, Any]]

MOVE_IN_FINDINGS: Findings = {
    ("Kitchen", "Oven and hob"): {"photo_ids": [derive_demo_id("kitchen.jpg")]},
    ("Kitchen", "Cupboards"): {"condition": "fair", "note": "One loose hinge under the sink."},
    ("Keys and meters", "Keys and remotes"): {"note": "3 keys and 2 gate remotes."},
}
MOVE_OUT_FINDINGS: Findings = {
    ("Lounge", "Walls and ceiling"): {
        "condition": "fair",
        "note": "Scuff marks and two nail holes.",
        "photo_ids": [derive_demo_id("wall.jpg")],
    },
    ("Lounge", "Floor"): {"condition": "good"},
    ("Lounge", "Doors and windows"): {"condition": "good"},
    ("Lounge", "Lights and sockets"): {"condition": "good"},
    ("Kitchen", "Walls and ceiling"): {"condition": "good"},
    ("Kitchen", "Oven and hob"): {
        "condition": "poor",
        "note": "Glass cracked on the front left plate.",
        "photo_ids": [derive_demo_id("hob.jpg"), derive_demo_id("kitchen.jpg")],
    },
}


def seed_inspections(writer: AccountWriter) -> None:
    property_id = derive_demo_id("Parkhurst House")
    move_in = write_demo_record(
        writer,
        INSPECTIONS,
        property_id=property_id,
        kind="move_in",
        date=subtract_months(writer, 10),
    )
    move_out = write_demo_record(
        writer,
        INSPECTIONS,
        property_id=property_id,
        kind="move_out",
        date=writer.today,
        move_in_date=move_in.date,
    )
    keys = [(room, item) for room, items in ITEMS_BY_ROOM.items() for item in items]
    for order, (room, item) in enumerate(keys):
        fields = {"room": room, "item": item, "order": order}
        move_in_fields = fields | {"condition": "good"} | MOVE_IN_FINDINGS.get((room, item), {})
        move_in_item = write_demo_record(
            writer, INSPECTION_ITEMS, inspection_id=move_in.id, **move_in_fields
        )
        write_demo_record(
            writer,
            INSPECTION_ITEMS,
            inspection_id=move_out.id,
            move_in_condition=move_in_item.condition,
            **fields,
            **MOVE_OUT_FINDINGS.get((room, item), {}),
        )
    writer.update_row(move_in, {"status": "completed"})
