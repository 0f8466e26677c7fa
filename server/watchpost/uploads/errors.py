from rest_framework import status
from rest_framework.exceptions import APIException


class QuotaExceededError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "quota_exceeded"


class PartNumberError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_part_number"


class PartSizeError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_part_size"


class PartChecksumError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "checksum_mismatch"


class BodyTimeoutError(APIException):
    status_code = status.HTTP_408_REQUEST_TIMEOUT
    default_code = "request_timeout"


class PartConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "part_conflict"


class PartsMissingError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "parts_missing"


class InsufficientStorageError(APIException):
    status_code = status.HTTP_507_INSUFFICIENT_STORAGE
    default_code = "insufficient_storage"
    default_detail = "The server's storage is full."
