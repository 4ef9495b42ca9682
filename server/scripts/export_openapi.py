"""Prints the OpenAPI document: `python -m scripts.export_openapi > openapi.json`."""

import json

from app.main import app


def main() -> None:
    print(json.dumps(app.openapi(), indent=2))


if __name__ == "__main__":
    main()
