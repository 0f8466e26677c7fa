import json
from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
TRACKED_OBJECT = json.loads((FIXTURE_DIRECTORY / "tracked_object.json").read_bytes())
CLASSIFICATION = json.loads((FIXTURE_DIRECTORY / "classification.json").read_bytes())


def build_change(change_type="update", *, zones_before=(), zones=(), **fields):
    before = {**TRACKED_OBJECT, "current_zones": zones_before}
    after = {**TRACKED_OBJECT, "current_zones": zones, **fields}
    return json.dumps({"type": change_type, "before": before, "after": after}).encode()


def build_classification(**fields):
    return json.dumps({**CLASSIFICATION, **fields}).encode()
