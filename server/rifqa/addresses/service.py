from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from rifqa.accounts.models import User
from rifqa.addresses.models import Address, AddressSnapshot
from rifqa.core.database import assign_attributes, commit, db, get_or_404, insert_row, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.pagination import Page

# An owner's addresses always fit in one page.
MAX_ADDRESS_COUNT = 20


def select_addresses(owner: User) -> Select[Address]:
    return select(Address).where(Address.owner_id == owner.id)


def list_addresses(owner: User) -> Page[Address]:
    statement = select_addresses(owner).order_by(Address.created_at, Address.id)
    return Page(db.session.scalars(statement).all())


def get_address(owner: User, address_id: UUID) -> Address:
    return get_or_404(select_addresses(owner).where(Address.id == address_id))


def create_address(owner: User, attributes: dict[str, Any]) -> Address:
    lock_row(User, owner.id)
    count = db.session.scalars(select_addresses(owner).with_only_columns(func.count())).one()
    if count >= MAX_ADDRESS_COUNT:
        raise ConflictError(
            "too_many_addresses",
            f"An owner has at most {MAX_ADDRESS_COUNT} addresses.",
            limit=MAX_ADDRESS_COUNT,
        )
    address = insert_row(Address(owner_id=owner.id, **attributes))
    commit()
    return address


def update_address(owner: User, address_id: UUID, attributes: dict[str, Any]) -> Address:
    address = get_address(owner, address_id)
    assign_attributes(address, attributes)
    commit()
    return address


def delete_address(owner: User, address_id: UUID) -> None:
    db.session.delete(get_address(owner, address_id))
    commit()


def build_snapshot(address: Address) -> AddressSnapshot:
    return AddressSnapshot(
        latitude=address.latitude,
        longitude=address.longitude,
        district=address.district,
        building=address.building,
        note=address.note,
        phone=address.phone,
    )


def get_point(address: AddressSnapshot) -> tuple[float, float]:
    return address["latitude"], address["longitude"]
