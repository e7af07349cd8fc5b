"""Writes openapi.json from the routes and schemas. It needs no running service."""

import json
from pathlib import Path

from dev.settings import build_dev_config
from rifqa.adapters.registry import build_adapters
from rifqa.app import create_app
from rifqa.core.api import get_api

config = build_dev_config()
document = get_api(create_app(config, build_adapters(config))).spec.to_dict()
output_path = Path(__file__).parents[1] / "openapi.json"
output_path.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")
