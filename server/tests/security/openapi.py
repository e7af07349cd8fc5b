"""The operations and schemas of openapi.json."""

import json
from pathlib import Path

from tests.security.rules import normalize_operation

SERVER_DIRECTORY = Path(__file__).parents[2]
DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
SCHEMAS = DOCUMENT["components"]["schemas"]
OPERATIONS = {
    normalize_operation(f"{method.upper()} {path}"): operation
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
    if method != "parameters"
}


def resolve_schema(schema):
    """Follow a reference, or the non-null alternative of a nullable one."""
    if "$ref" in schema:
        return SCHEMAS[schema["$ref"].rpartition("/")[2]]
    alternatives = schema.get("anyOf") or schema.get("allOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def find_body_schema(operation):
    content = OPERATIONS[operation].get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_query_parameters(operation):
    parameters = OPERATIONS[operation].get("parameters", [])
    return [parameter for parameter in parameters if parameter["in"] == "query"]
