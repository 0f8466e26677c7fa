from watchpost.uploads.services.cleanup import clean_up_uploads, delete_upload_files
from watchpost.uploads.services.lifecycle import complete_upload, create_upload, delete_upload
from watchpost.uploads.services.parts import store_part

__all__ = [
    "clean_up_uploads",
    "complete_upload",
    "create_upload",
    "delete_upload",
    "delete_upload_files",
    "store_part",
]
