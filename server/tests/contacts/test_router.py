from tests.support import build_record, create_record, delete_record, list_live_records


def test_deleting_a_property_keeps_its_contacts(client, property_record):
    fields = build_record(name="City Plumbing", propertyId=property_record["id"])
    contact = create_record(client, "contacts", fields)

    delete_record(client, "properties", property_record).raise_for_status()

    assert list_live_records(client, "contacts") == [contact]
