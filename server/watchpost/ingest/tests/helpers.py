SOURCE_TOKEN = "source-token"


def list_stored_originals(media_root):
    return [path for path in media_root.glob("**/originals/**/*") if path.is_file()]
