"""Prints what the production entry loads. It runs in a process that has imported no test code."""

import json
import sys

from rifqa.wsgi import app

description = {
    "routes": [
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}
    ],
    "packages": sorted({name.partition(".")[0] for name in sys.modules}),
    "adapters": {
        name: adapter and type(adapter).__name__
        for name, adapter in vars(app.extensions["adapters"]).items()
    },
    "isDebug": app.debug or app.testing,
}
print(json.dumps(description))
