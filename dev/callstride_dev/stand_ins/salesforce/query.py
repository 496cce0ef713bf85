"""The subset of SOQL that an incremental sync uses, with paging."""

import re
from datetime import datetime

from callstride_dev.stand_ins.salesforce.fields import Record, RuleError
from callstride_dev.stand_ins.salesforce.org import Org, generate_id

QUERY_PATTERN = re.compile(
    r"SELECT (?P<fields>[\w., ]+) FROM (?P<object_type>\w+)"
    r"(?: WHERE SystemModstamp >= (?P<since>\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ))?"
    r" ORDER BY SystemModstamp"
)


def start_query(org: Org, query: str) -> str:
    """Select the query's records and return the locator of the first page."""
    match = QUERY_PATTERN.fullmatch(query)
    if match is None:
        raise RuleError("MALFORMED_QUERY", "unexpected token")
    object_type, field_names = match["object_type"], match["fields"].split(", ")
    _validate_field_names(org, object_type, field_names)
    since = datetime.fromisoformat(match["since"] or "1970-01-01T00:00:00Z")
    records = [
        record
        for record in list(org.records.values())
        if record["type"] == object_type
        and datetime.fromisoformat(record["SystemModstamp"]) >= since
    ]
    records.sort(key=lambda record: record["SystemModstamp"])
    # A relationship field such as Account.Name is returned as a nested object.
    keys = [name.split(".")[0] for name in field_names]
    query_id = generate_id("01g")
    org.query_results[query_id] = [
        {"attributes": {"type": object_type}} | {key: record.get(key) for key in keys}
        for record in records
    ]
    return f"{query_id}-0"


def get_page(org: Org, api_version: str, locator: str) -> Record:
    query_id, _, offset = locator.partition("-")
    if query_id not in org.query_results:
        raise RuleError("INVALID_QUERY_LOCATOR", "invalid query locator")
    records = org.query_results[query_id]
    end_index = int(offset) + org.page_size
    page: Record = {"totalSize": len(records), "records": records[int(offset) : end_index]}
    if end_index >= len(records):
        del org.query_results[query_id]
        return page | {"done": True}
    next_url = f"/services/data/{api_version}/query/{query_id}-{end_index}"
    return page | {"done": False, "nextRecordsUrl": next_url}


def _validate_field_names(org: Org, object_type: str, field_names: list[str]) -> None:
    visible_names = {field["name"] for field in org.describe_fields(object_type)}
    if "AccountId" in visible_names:
        visible_names.add("Account.Name")
    for name in field_names:
        if name not in visible_names:
            raise RuleError("INVALID_FIELD", f"No such column '{name}' on entity '{object_type}'")
        if field_names.count(name) > 1:
            raise RuleError("INVALID_FIELD", f"duplicate field selected: {name}")
