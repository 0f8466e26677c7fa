from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.accounts.authentication import get_request_user
from watchpost.core.serializers import validate_data
from watchpost.inbox import services
from watchpost.inbox.models import Message
from watchpost.inbox.pagination import get_message_page
from watchpost.inbox.serializers import requests, responses

MESSAGE_ID_PARAMETER = OpenApiParameter("message_id", location="path", pattern="^[0-9]+$")


def _get_own_message(request: Request, message_id: int) -> Message:
    return get_object_or_404(Message, id=message_id, user=request.user)


def _build_message_response(request: Request, message_id: int) -> Response:
    messages = Message.objects.prefetch_content()
    message = get_object_or_404(messages, id=message_id, user=request.user)
    return Response(responses.MessageSerializer(message).data)


class MessageListView(APIView):
    @extend_schema(
        operation_id="list_messages",
        parameters=[requests.MessageListQuerySerializer],
        responses=responses.MessagePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return a page of messages, by `occurredAt` and then id, descending."""
        query = validate_data(requests.MessageListQuerySerializer, request.query_params)
        cursor, limit = query.pop("cursor", None), query.pop("limit")
        page = get_message_page(
            user=get_request_user(request), filters=query, cursor=cursor, limit=limit
        )
        return Response(responses.MessagePageSerializer(page).data)


class MessageSummaryView(APIView):
    @extend_schema(
        operation_id="get_message_summary",
        parameters=[requests.MessageFilterSerializer],
        responses=responses.MessageSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        """Count the unread messages that match the filter."""
        filters = validate_data(requests.MessageFilterSerializer, request.query_params)
        summary = services.get_message_summary(user=get_request_user(request), filters=filters)
        return Response(responses.MessageSummarySerializer(summary).data)


class ReadAllView(APIView):
    @extend_schema(
        operation_id="mark_all_read",
        request=requests.ReadAllRequestSerializer,
        responses=responses.ReadAllResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Mark the messages that match the filter read."""
        filters = validate_data(requests.ReadAllRequestSerializer, request.data)
        max_message_id = filters.pop("max_message_id", None)
        updated_count = services.mark_all_read(
            user=get_request_user(request), filters=filters, max_message_id=max_message_id
        )
        return Response(responses.ReadAllResultSerializer({"updated_count": updated_count}).data)


@extend_schema(parameters=[MESSAGE_ID_PARAMETER])
class MessageView(APIView):
    @extend_schema(operation_id="get_message", responses=responses.MessageSerializer)
    def get(self, request: Request, message_id: int) -> Response:
        """Return a message without changing its read state."""
        return _build_message_response(request, message_id)


@extend_schema(parameters=[MESSAGE_ID_PARAMETER])
class ReadView(APIView):
    @extend_schema(operation_id="mark_message_read", request=None, responses={204: None})
    def post(self, request: Request, message_id: int) -> Response:
        """Mark the message read. Idempotent."""
        services.set_read_state(message=_get_own_message(request, message_id), is_read=True)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema(parameters=[MESSAGE_ID_PARAMETER])
class UnreadView(APIView):
    @extend_schema(operation_id="mark_message_unread", request=None, responses={204: None})
    def post(self, request: Request, message_id: int) -> Response:
        """Mark the message unread. Idempotent."""
        services.set_read_state(message=_get_own_message(request, message_id), is_read=False)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema(parameters=[MESSAGE_ID_PARAMETER])
class ResolutionView(APIView):
    @extend_schema(
        operation_id="resolve_message",
        request=requests.ResolutionRequestSerializer,
        responses=responses.MessageSerializer,
    )
    def post(self, request: Request, message_id: int) -> Response:
        """Mark the event handled for the whole site; 409 `already_handled` if a colleague did."""
        message = _get_own_message(request, message_id)
        body = validate_data(requests.ResolutionRequestSerializer, request.data)
        services.resolve_event(
            event=message.event,
            user=get_request_user(request),
            outcome=body["outcome"],
            note=body.get("note") or "",
        )
        return _build_message_response(request, message_id)

    @extend_schema(operation_id="reopen_message", responses={204: None})
    def delete(self, request: Request, message_id: int) -> Response:
        """Reopen the event for the whole site."""
        message = _get_own_message(request, message_id)
        services.reopen_event(event=message.event, user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
