"""The REST resources: describe, query and sObject collections."""

from itertools import groupby

from flask import Blueprint, Response, g, jsonify, request

from callstride_dev.stand_ins.salesforce.fields import Record, RuleError
from callstride_dev.stand_ins.salesforce.org import Org
from callstride_dev.stand_ins.salesforce.query import get_page, start_query
from callstride_dev.stand_ins.salesforce.state import get_state

MAX_COLLECTION_SIZE = 200
MAX_CHUNK_COUNT = 10

blueprint = Blueprint("salesforce_api", __name__)


@blueprint.errorhandler(RuleError)
def render_error(error: RuleError) -> tuple[Response, int]:
    return jsonify([{"errorCode": error.code, "message": str(error)}]), error.status


@blueprint.before_request
def authenticate_request() -> None:
    token = request.authorization.token if request.authorization else None
    org = next((grant.org for grant in get_state().grants if grant.access_token == token), None)
    if org is None:
        raise RuleError("INVALID_SESSION_ID", "Session expired or invalid", status=401)
    if org.api_call_count >= org.api_call_limit:
        raise RuleError("REQUEST_LIMIT_EXCEEDED", "TotalRequests Limit exceeded.", status=403)
    org.api_call_count += 1
    g.org = org


@blueprint.get("/data/<_api_version>/sobjects/<object_type>/describe")
def describe_object(_api_version: str, object_type: str) -> Record:
    return {"name": object_type, "fields": g.org.describe_fields(object_type)}


@blueprint.get("/data/<api_version>/queryAll")
def query_records(api_version: str) -> Record:
    return get_page(g.org, api_version, start_query(g.org, request.args["q"]))


@blueprint.get("/data/<api_version>/query/<locator>")
def get_next_page(api_version: str, locator: str) -> Record:
    return get_page(g.org, api_version, locator)


@blueprint.route("/data/<_api_version>/composite/sobjects", methods=["POST", "PATCH"])
def save_records(_api_version: str) -> list[Record]:
    payloads = request.get_json()["records"]
    if len(payloads) > MAX_COLLECTION_SIZE:
        raise RuleError("EXCEEDED_ID_LIMIT", "record limit reached. cannot submit more than 200")
    if len(list(groupby(payload["attributes"]["type"] for payload in payloads))) > MAX_CHUNK_COUNT:
        raise RuleError("INVALID_INPUT", "Cannot have more than 10 chunks in a single operation.")
    field_sets = [_parse_fields(g.org, payload) for payload in payloads]
    g.org.api_write_count += len(payloads)
    return [_save_record(g.org, *pair) for pair in zip(payloads, field_sets, strict=True)]


def _parse_fields(org: Org, payload: Record) -> Record:
    object_type = payload["attributes"]["type"]
    writable_names = {
        field["name"] for field in org.describe_fields(object_type) if field["updateable"]
    }
    fields = {name: value for name, value in payload.items() if name not in ("attributes", "Id")}
    for name in fields.keys() - writable_names:
        raise RuleError(
            "INVALID_FIELD", f"No such column '{name}' on sobject of type {object_type}"
        )
    return fields


def _save_record(org: Org, payload: Record, fields: Record) -> Record:
    try:
        if request.method == "POST":
            record = org.create_record(payload["attributes"]["type"], **fields)
        else:
            record = org.update_record(payload["Id"], **fields)
    except RuleError as error:
        details = {"statusCode": error.code, "message": str(error), "fields": error.fields}
        return {"success": False, "errors": [details]}
    return {"id": record["Id"], "success": True, "errors": []}
