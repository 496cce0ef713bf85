"""Who may see and change a record that a rep created. Managers see their whole organization."""

from dataclasses import dataclass


@dataclass(frozen=True)
class EntityRule:
    # Each lists the reps of the organization who may do it: "owner", "other_rep", both or neither.
    readers: tuple[str, ...]
    editors: tuple[str, ...]
    deleters: tuple[str, ...]


NOBODY = ()
OWNER = ("owner",)
ALL_REPS = ("owner", "other_rep")

ENTITY_RULES = {
    "activity": EntityRule(OWNER, editors=OWNER, deleters=NOBODY),
    "bulkSend": EntityRule(OWNER, editors=OWNER, deleters=NOBODY),
    "campaign": EntityRule(OWNER, editors=OWNER, deleters=OWNER),
    "checkIn": EntityRule(OWNER, editors=NOBODY, deleters=NOBODY),
    "contact": EntityRule(OWNER, editors=OWNER, deleters=OWNER),
    "contactList": EntityRule(ALL_REPS, editors=OWNER, deleters=OWNER),
    "dncEntry": EntityRule(ALL_REPS, editors=NOBODY, deleters=OWNER),
    "emailMessage": EntityRule(OWNER, editors=NOBODY, deleters=NOBODY),
    "emailOptOut": EntityRule(ALL_REPS, editors=NOBODY, deleters=NOBODY),
    "invoice": EntityRule(OWNER, editors=OWNER, deleters=OWNER),
    "invoiceEmail": EntityRule(OWNER, editors=OWNER, deleters=NOBODY),
    "item": EntityRule(ALL_REPS, editors=ALL_REPS, deleters=ALL_REPS),
    "listMembership": EntityRule(OWNER, editors=NOBODY, deleters=OWNER),
    "mediaAsset": EntityRule(OWNER, editors=NOBODY, deleters=OWNER),
    "member": EntityRule(ALL_REPS, editors=OWNER, deleters=NOBODY),
    "organization": EntityRule(ALL_REPS, editors=NOBODY, deleters=NOBODY),
    "payment": EntityRule(OWNER, editors=NOBODY, deleters=NOBODY),
    "task": EntityRule(OWNER, editors=OWNER, deleters=OWNER),
    "template": EntityRule(ALL_REPS, editors=OWNER, deleters=OWNER),
}
PRIVATE_ENTITIES = [name for name, rule in ENTITY_RULES.items() if rule.readers == OWNER]
