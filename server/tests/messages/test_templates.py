from typing import get_args

import pytest

from callstride.organizations.models import Industry
from tests.factories import MemberFactory
from tests.helpers import build_auth_headers, build_op, pull_page, push_ops


@pytest.mark.parametrize("industry", get_args(Industry))
def test_onboarding_adds_three_texts_and_an_email(client, industry):
    manager = MemberFactory(role="manager", organization__is_onboarded=False)
    profile = {
        "memberName": "Dana",
        "name": "Acme Sales",
        "country": "US",
        "currency": "USD",
        "timeZone": "UTC",
        "industry": industry,
    }

    client.post("/onboarding", json=profile, headers=build_auth_headers(manager))

    templates = pull_page(client, manager)["records"]["template"]
    assert sorted(template["channel"] for template in templates) == ["email", "sms", "sms", "sms"]


def test_rep_cannot_edit_the_template_of_another_member(client, manager, rep):
    create_op = build_op("template", name="Intro", channel="sms", body="Hi")
    push_ops(client, manager, [create_op])

    [result] = push_ops(client, rep, [build_op("template", create_op["recordId"], body="Hello")])

    assert result["code"] == "forbidden"
