from watchpost.ingest.inputs import CameraInput
from watchpost.sites.models import Camera, EventSource


def upsert_camera(source: EventSource, camera_input: CameraInput) -> Camera:
    """Return the source's camera, creating it on first use and following a rename in the source."""
    camera, _ = source.cameras.get_or_create(
        external_id=camera_input.external_id,
        defaults={"name": camera_input.name or camera_input.external_id},
    )
    if camera_input.name and camera_input.name.casefold() != camera.name.casefold():
        camera.name = camera_input.name
        camera.save(update_fields=["name"])
    return camera
