import json

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.helpers.processes import SERVER_DIRECTORY
from tests.helpers.records import build_tombstone
from tests.helpers.responses import get_error
from tilth_server.export_openapi import build_openapi_document

schema = schemathesis.openapi.from_dict(build_openapi_document())


def test_committed_document_is_current():
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())

    assert committed_document == build_openapi_document()


def test_unknown_route_has_the_error_shape(server):
    assert get_error(server.client.get("/unknown")) == (404, "notFound")


@pytest.fixture
def populated_device(device):
    device.add_photo()
    device.push_records(build_tombstone())
    return device


@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=50,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_requests_get_documented_responses(case, server, populated_device):
    case.call_and_validate(
        base_url=server.url,
        headers={"Authorization": f"Bearer {populated_device.token}"},
        checks=[
            not_a_server_error,
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )
