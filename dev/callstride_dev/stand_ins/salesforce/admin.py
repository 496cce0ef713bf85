"""What a Salesforce user would do in its own interface, for people and for tests."""

from flask import Blueprint, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from callstride_dev.stand_ins.salesforce.fields import WRITABLE_LENGTHS, Record, RuleError
from callstride_dev.stand_ins.salesforce.sample_records import add_generated_records
from callstride_dev.stand_ins.salesforce.state import DEMO_USERNAME, get_state

MAX_LISTED_RECORDS = 500

blueprint = Blueprint("salesforce_admin", __name__, template_folder="templates")


@blueprint.errorhandler(RuleError)
def render_error(error: RuleError) -> ResponseReturnValue:
    return {"errorCode": error.code, "message": str(error)}, error.status


@blueprint.get("")
def show_demo_org() -> ResponseReturnValue:
    return _redirect_to_org(DEMO_USERNAME)


@blueprint.get("/orgs/<username>")
def show_org(username: str) -> str:
    org = get_state().get_org(username)
    records = [row for row in org.records.values() if not (row["IsDeleted"] or row["IsConverted"])]
    records.sort(key=lambda record: record["SystemModstamp"], reverse=True)
    return render_template(
        "salesforce/org.html",
        username=username,
        org=org,
        records=records[:MAX_LISTED_RECORDS],
        field_lengths=WRITABLE_LENGTHS,
    )


@blueprint.get("/orgs/<username>/usage")
def get_usage(username: str) -> Record:
    org = get_state().get_org(username)
    return {"apiCallCount": org.api_call_count, "apiWriteCount": org.api_write_count}


@blueprint.get("/orgs/<username>/records")
def list_records(username: str) -> list[Record]:
    return list(get_state().get_org(username).records.values())


@blueprint.post("/orgs/<username>/records")
def generate_records(username: str) -> ResponseReturnValue:
    add_generated_records(get_state().get_org(username), int(request.form["count"]))
    return _redirect_to_org(username)


@blueprint.post("/orgs/<username>/records/<record_id>")
def edit_record(username: str, record_id: str) -> ResponseReturnValue:
    org = get_state().get_org(username)
    fields = request.form.to_dict()
    match fields.pop("action", "save"):
        case "convert":
            org.convert_lead(record_id)
        case "delete":
            org.delete_record(record_id)
        case "toggle_dnc":
            org.update_record(record_id, DoNotCall=not org.records[record_id]["DoNotCall"])
        case _:
            org.update_record(record_id, **fields)
    return _redirect_to_org(username)


@blueprint.post("/orgs/<username>/revocation")
def revoke_access(username: str) -> ResponseReturnValue:
    state = get_state()
    state.grants = [grant for grant in state.grants if grant.org is not state.get_org(username)]
    return _redirect_to_org(username)


def _redirect_to_org(username: str) -> ResponseReturnValue:
    return redirect(url_for(".show_org", username=username))
