from random import Random

from callstride_dev.stand_ins.salesforce.fields import Record
from callstride_dev.stand_ins.salesforce.org import Org

FIRST_NAMES = ["Avery", "Bianca", "Caleb", "Dalia", "Emmett", "Farah", "Gideon", "Hana", "Ivan"]
LAST_NAMES = ["Ashford", "Barrera", "Calloway", "Dunmore", "Eastman", "Fontaine", "Galloway"]
COMPANIES = ["Barton Creek Dental", "Hill Country Movers", "Lakeway Marine", "Pecan Street Cafe"]
STREETS = ["Congress Ave", "Guadalupe St", "Lavaca St", "Red River St"]
DEMO_RECORD_COUNT = 24
# Numbers from 555-0100 to 555-0199 are reserved for fiction.
FIRST_SUBSCRIBER_NUMBER = 5_550_100


def add_demo_records(org: Org) -> None:
    org.hidden_fields.clear()
    add_generated_records(org, DEMO_RECORD_COUNT)


def add_generated_records(org: Org, record_count: int) -> None:
    """Add alternating Leads and Contacts, each with a distinct number and email."""
    first_index = len(org.records)
    random = Random(first_index)
    for index in range(first_index, first_index + record_count):
        first_name, last_name = random.choice(FIRST_NAMES), random.choice(LAST_NAMES)
        digits = str(FIRST_SUBSCRIBER_NUMBER + index)
        person: Record = {
            "FirstName": first_name,
            "LastName": last_name,
            "Email": f"{first_name}.{last_name}{index}@example.com",
            "Phone": f"(830) {digits[:3]}-{digits[3:]}",
        }
        street = f"{random.randint(100, 1900)} {random.choice(STREETS)}"
        address = {"Street": street, "City": "Austin", "State": "TX", "PostalCode": "78701"}
        company = random.choice(COMPANIES)
        if index % 2 == 0:
            org.create_record("Lead", Company=company, **person, **address)
        else:
            mailing_address = {f"Mailing{name}": value for name, value in address.items()}
            org.create_record("Contact", Account={"Name": company}, **person, **mailing_address)
