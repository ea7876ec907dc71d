from deedbook.contacts.models import Contact
from deedbook.contacts.schemas import ContactRecord, ContactWrite
from deedbook.sync.collection import Collection


class ContactCollection(Collection[Contact, ContactWrite, ContactRecord]):
    model = Contact
    write_schema = ContactWrite
    record_schema = ContactRecord


CONTACTS = ContactCollection()
