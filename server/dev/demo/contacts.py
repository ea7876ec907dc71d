from deedbook.contacts.service import CONTACTS
from deedbook.sync.writer import AccountWriter
from dev.demo.records import derive_demo_id, write_demo_record

# (name, role, phone, email, property)
DEMO_CONTACTS = [
    ("Atlantic Letting", "Agent", "021 555 0100", "letting@example.com", "Sea Point Flat"),
    ("Bright Spark Electrical", "Electrician", "011 555 0101", "", "Parkhurst House"),
    ("City Plumbing", "Plumber", "011 555 0102", "plumbing@example.com", None),
    ("Corner Coffee", "Tenant", "021 555 0103", "coffee@example.com", "Woodstock Shop"),
    ("Fresh Linen Co", "Cleaner", "031 555 0104", "", "Umhlanga Studio"),
    ("Ledger Partners", "Accountant", "011 555 0105", "accounts@example.com", None),
]


def seed_contacts(writer: AccountWriter) -> None:
    for name, role, phone, email, property_name in DEMO_CONTACTS:
        write_demo_record(
            writer,
            CONTACTS,
            name=name,
            role=role,
            phone=phone,
            email=email,
            property_id=property_name and derive_demo_id(property_name),
        )
