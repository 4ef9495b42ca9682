"""Valid wire records. Keyword arguments replace their fields."""

from uuid import uuid4

ITEM_ID = "6f1c2a34-0d4e-4b7a-8c55-91e0a7b2c3d4"

FIELDS_BY_TYPE = {
    "item": {
        "name": "Wool coat",
        "category": "Clothes",
        "icon": "hanger",
        "price": "300.00",
        "currency": "USD",
        "purchaseDate": "2026-01-01",
        "trackingMode": "use",
        "status": "active",
        "statusDate": None,
        "saleProceeds": None,
        "goalTarget": 100,
        "initialUsageCount": 0,
        "notes": None,
        "createdAt": "2026-01-01T09:00:00.000Z",
    },
    "usageRecord": {"itemId": ITEM_ID, "date": "2026-01-09", "quantity": 1, "note": None},
    "statusEvent": {"itemId": ITEM_ID, "status": "sold", "date": "2026-02-01", "proceeds": "80"},
    "extraCost": {"itemId": ITEM_ID, "date": "2026-01-20", "amount": "12.5", "note": "New lining"},
    "coolingEntry": {
        "name": "Espresso machine",
        "price": "649",
        "currency": "EUR",
        "addedAt": "2026-01-01",
        "waitDays": 30,
        "decideAfter": "2026-01-31",
        "state": "waiting",
        "reason": None,
        "url": "https://shop.example/espresso",
        "itemId": None,
        "decidedAt": None,
    },
    "allowance": {"id": "EUR", "currency": "EUR", "monthlyAmount": "100"},
    "settings": {"id": "settings", "language": "de-CH", "defaultCurrency": "CHF"},
}


def build_record(record_type, /, **fields):
    return {
        "type": record_type,
        "id": str(uuid4()),
        "updatedAt": "2026-06-01T12:00:00.000Z",
        "deleted": False,
        **FIELDS_BY_TYPE[record_type],
        **fields,
    }


def build_item(**fields):
    return build_record("item", **fields)


def build_usage_records(record_count):
    return [build_record("usageRecord") for _ in range(record_count)]
