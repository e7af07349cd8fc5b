from dev import factories, shop_factories
from rifqa.addresses.service import MAX_ADDRESS_COUNT
from tests.support.api import get_error

REQUEST = {
    "latitude": 24.71,
    "longitude": 46.67,
    "district": "Al Olaya",
    "building": "Tower 4",
    "phone": "٠٥٠ ٠٠٠ ٠٠٠١",
}


def test_saved_address_has_a_normalised_phone(owner_client):
    owner_client.post("/addresses", REQUEST)

    assert [item["phone"] for item in owner_client.list_all_pages("/addresses")] == [
        "+966500000001"
    ]


def test_update_replaces_the_fields(owner, owner_client):
    address = shop_factories.create_address(owner)

    assert owner_client.put(f"/addresses/{address.id}", REQUEST).json["district"] == "Al Olaya"


def test_another_owners_address_is_not_found(owner_client):
    path = f"/addresses/{shop_factories.create_address(factories.create_user()).id}"

    responses = [owner_client.put(path, REQUEST), owner_client.delete(path)]

    assert [response.status_code for response in responses] == [404, 404]


def test_order_keeps_a_deleted_address(owner, owner_client):
    order = shop_factories.create_order(owner)
    [address] = owner_client.list_all_pages("/addresses")

    owner_client.delete(f"/addresses/{address['id']}")

    assert owner_client.list_all_pages("/addresses") == []
    assert (
        owner_client.get(f"/orders/{order.id}").json["address"]["building"] == address["building"]
    )


def test_address_count_is_limited(owner, owner_client):
    for _ in range(MAX_ADDRESS_COUNT):
        shop_factories.create_address(owner)

    assert get_error(owner_client.post("/addresses", REQUEST)) == (409, "too_many_addresses")
