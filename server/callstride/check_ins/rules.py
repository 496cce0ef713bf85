from callstride.geocoding.distance import Coordinates
from callstride.geocoding.reverse import reverse_geocode
from callstride.sync.entity import Change, PushRules


class CheckInRules(PushRules):
    def prepare_change(self, change: Change) -> None:
        row = change.current
        if result := reverse_geocode(Coordinates(row["lat"], row["lng"])):
            row.update(address=result.address, is_address_approximate=result.is_approximate)
