import tomllib
from pathlib import Path

from cashvane.version import VERSION


def test_version_equals_that_of_the_package():
    project = tomllib.loads((Path(__file__).parents[1] / "pyproject.toml").read_text())["project"]

    assert project["version"] == VERSION
