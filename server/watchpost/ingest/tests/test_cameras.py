from watchpost.ingest.cameras import upsert_camera
from watchpost.ingest.inputs import CameraInput
from watchpost.sites.tests.factories import CameraFactory, EventSourceFactory


def test_camera_is_created_once(source):
    upsert_camera(source, CameraInput(external_id="7", name="Gate"))
    upsert_camera(source, CameraInput(external_id="7", name="Gate"))

    assert source.cameras.get().name == "Gate"


def test_sources_do_not_share_cameras(source):
    other_camera = CameraFactory(source=EventSourceFactory(site=source.site), external_id="7")

    assert upsert_camera(source, CameraInput(external_id="7")) != other_camera


def test_camera_without_a_name_is_named_by_its_id(source):
    assert upsert_camera(source, CameraInput(external_id="Channel 34")).name == "Channel 34"


def test_missing_name_keeps_the_stored_name(source):
    CameraFactory(source=source, external_id="7", name="Gate")

    assert upsert_camera(source, CameraInput(external_id="7")).name == "Gate"


def test_rename_in_the_source_keeps_the_display_name(source):
    camera = CameraFactory(source=source, external_id="7", display_name="North gate")

    upsert_camera(source, CameraInput(external_id="7", name="Gate"))

    camera.refresh_from_db()
    assert (camera.name, camera.label) == ("Gate", "North gate")
