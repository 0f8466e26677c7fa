from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
MULTIPART_CONTENT_TYPE = "multipart/form-data; boundary=boundary"


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def build_elements(**elements):
    return "".join(f"<{tag}>{text}</{tag}>" for tag, text in elements.items() if text is not None)


def build_region(region_id, **elements):
    return build_elements(DetectionRegionEntry=build_elements(regionID=region_id, **elements))


def build_document(*regions, **elements):
    """Return an active intrusion alert. Values are not escaped, and None omits an element."""
    defaults = {"channelID": 1, "eventType": "fielddetection", "eventState": "active"}
    content = build_elements(**(defaults | elements), DetectionRegionList="".join(regions))
    root_tag = "EventNotificationAlert"
    return f'<{root_tag} xmlns="urn:psialliance-org">{content}</{root_tag}>'.encode()


def build_multipart_body(*parts):
    """Join (content type, content) pairs as a camera does, without file names."""
    encoded_parts = [
        b'--boundary\r\nContent-Disposition: form-data; name="part"\r\n'
        b"Content-Type: %b\r\n\r\n%b\r\n" % (content_type.encode(), content)
        for content_type, content in parts
    ]
    return b"".join(encoded_parts) + b"--boundary--\r\n"
