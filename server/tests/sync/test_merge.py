import pytest

from tests.helpers.records import PROJECT_TOMBSTONE, build_record, build_tombstone

PROJECT = build_record(kind="project", id="project-1")
CHILD = build_record(projectId="project-1")

OLDER = build_record(updatedAt=1, body='"older"')
NEWER = build_record(updatedAt=2, body='"newer"')
TIED_WITH_NEWER = build_record(updatedAt=2, body='"tied"')
OLDER_TOMBSTONE = build_tombstone(updatedAt=1)

MERGE_CASES = [
    pytest.param(OLDER, NEWER, NEWER, id="newer version wins"),
    pytest.param(NEWER, OLDER, NEWER, id="older version loses"),
    pytest.param(NEWER, TIED_WITH_NEWER, NEWER, id="first version wins a tie"),
    pytest.param(NEWER, OLDER_TOMBSTONE, OLDER_TOMBSTONE, id="older tombstone wins"),
    pytest.param(OLDER_TOMBSTONE, NEWER, OLDER_TOMBSTONE, id="deletion is final"),
]


def test_pushed_record_reaches_another_device(server, device):
    server.sign_in().push_records(CHILD)

    assert device.pull_records() == [CHILD]


@pytest.mark.parametrize(("first", "second", "expected"), MERGE_CASES)
def test_versions_merge_across_pushes(device, first, second, expected):
    device.push_records(first)
    device.push_records(second)

    assert device.pull_records() == [expected]


@pytest.mark.parametrize(("first", "second", "expected"), MERGE_CASES)
def test_versions_merge_within_one_push(device, first, second, expected):
    device.push_records(first, second)

    assert device.pull_records() == [expected]


def test_losing_version_is_not_rejected(device):
    device.push_records(NEWER)

    assert device.push_records(OLDER) == []


@pytest.mark.parametrize(
    ("winner", "loser"),
    [(NEWER, OLDER), (NEWER, TIED_WITH_NEWER), (OLDER_TOMBSTONE, NEWER)],
)
def test_losing_push_redelivers_a_winner_behind_the_cursor(device, winner, loser):
    device.push_records(winner)
    cursor = device.pull_page()["since"]

    device.push_records(loser)

    assert device.pull_records(cursor) == [winner]


def test_repeated_push_is_not_a_change(device):
    device.push_records(CHILD)
    cursor = device.pull_page()["since"]

    device.push_records(CHILD)

    assert device.pull_records(cursor) == []


def test_kinds_with_the_same_id_are_separate_records(device):
    harvest = build_record(kind="harvest", id="project-1", projectId="project-1")

    device.push_records(PROJECT, harvest)

    assert device.pull_records() == [PROJECT, harvest]


def test_project_deletion_drops_its_children(device):
    device.push_records(PROJECT, CHILD)

    device.push_records(PROJECT_TOMBSTONE)

    assert device.pull_records() == [PROJECT_TOMBSTONE]


def test_project_deletion_drops_children_in_the_same_push(device):
    device.push_records(PROJECT_TOMBSTONE, CHILD)

    assert device.pull_records() == [PROJECT_TOMBSTONE]


def test_project_deletion_keeps_the_children_of_other_projects(device):
    other_child = build_record(projectId="project-2")
    device.push_records(other_child)

    device.push_records(PROJECT_TOMBSTONE)

    assert device.pull_records() == [other_child, PROJECT_TOMBSTONE]


def test_tombstone_of_another_kind_with_the_projects_id_keeps_children(device):
    phase_tombstone = build_tombstone(
        kind="phase", id="project-1", projectId="project-1"
    )
    device.push_records(phase_tombstone)

    device.push_records(CHILD)

    assert device.pull_records() == [phase_tombstone, CHILD]


def test_late_child_of_a_deleted_project_redelivers_only_the_tombstone(device):
    device.push_records(PROJECT_TOMBSTONE)
    cursor = device.pull_page()["since"]

    assert device.push_records(CHILD) == []
    assert device.pull_records(cursor) == [PROJECT_TOMBSTONE]
