import re

from callstride.core.features import import_feature_modules
from callstride.sync.entity import get_entities
from tests.access.entity_rules import ENTITY_RULES
from tests.access.openapi import OPENAPI_DOCUMENT, OPERATIONS
from tests.access.route_rules import MANAGER_ROUTES, MEMBER_ROUTES, PUBLIC_ROUTES


def test_openapi_file_lists_every_flask_route(app):
    flask_routes = [
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]

    assert sorted(flask_routes) == sorted(OPERATIONS)


def test_every_route_has_one_rule():
    assert sorted([*PUBLIC_ROUTES, *MEMBER_ROUTES, *MANAGER_ROUTES]) == sorted(OPERATIONS)


def test_every_synced_entity_has_a_rule_and_a_record(record_ids):
    op_schema = OPENAPI_DOCUMENT["components"]["schemas"]["PushRequest"]["properties"]["ops"]
    documented_names = op_schema["items"]["discriminator"]["mapping"].keys()

    assert documented_names == get_entities().keys() == ENTITY_RULES.keys() == record_ids.keys()


def test_every_socket_event_is_known_to_the_access_tests():
    modules = import_feature_modules("events")

    event_names = {name for module in modules for name in module.EVENT_HANDLERS}

    assert event_names == {"connect", "disconnect", "push:register", "push:acknowledge"}
