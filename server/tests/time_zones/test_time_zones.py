from tests.helpers import build_auth_headers


def test_time_zones_are_named_in_the_requested_language(client, manager):
    response = client.get("/time-zones?locale=es", headers=build_auth_headers(manager))

    [zone] = [zone for zone in response.json["timeZones"] if zone["code"] == "America/New_York"]
    assert (zone["city"], zone["country"]) == ("Nueva York", "Estados Unidos")
