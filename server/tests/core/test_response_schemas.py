from datetime import UTC, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

import pytest
from marshmallow import Schema, fields

from rifqa.core.schemas import Choice, Instant, ResponseSchema
from rifqa.core.species import Species


class SampleSchema(ResponseSchema):
    id = fields.UUID()
    species = Choice(Species)
    total_minor = fields.Integer()
    weight_kg = fields.Float()
    is_active = fields.Boolean()
    owner_name = fields.String(attribute="owner.name")
    created_at = Instant(attribute="owner.created_at")


FULL_SAMPLE = SimpleNamespace(
    id=uuid4(),
    species=Species.CAT,
    total_minor=Decimal(1500),
    weight_kg=Decimal("4.2"),
    is_active=False,
    owner=SimpleNamespace(name="Noura", created_at=datetime(2027, 1, 10, tzinfo=UTC)),
)
NULL_SAMPLE = SimpleNamespace(
    **dict.fromkeys(vars(FULL_SAMPLE)) | {"owner": SimpleNamespace(name=None, created_at=None)}
)


@pytest.mark.parametrize("sample", [FULL_SAMPLE, NULL_SAMPLE])
def test_dump_has_the_same_values_and_types_as_marshmallow(sample):
    schema = SampleSchema()

    assert repr(schema.dump(sample)) == repr(Schema.dump(schema, sample))


def test_missing_attribute_raises_instead_of_omitting_the_field():
    with pytest.raises(AttributeError):
        SampleSchema().dump(SimpleNamespace(id=uuid4()))
