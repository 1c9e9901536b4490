"""Write the OpenAPI document. Needs no settings, database or running server."""

import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from tilth_server.app import create_api
from tilth_server.sync.schemas import SyncEvent


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket route, but the app needs its message type.
    document["components"]["schemas"]["SyncEvent"] = SyncEvent.model_json_schema()
    return document


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("output_path", type=Path)
    output_path = parser.parse_args().output_path
    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")


if __name__ == "__main__":
    main()
