from datetime import timedelta

import pytest
from django.utils import timezone

from watchpost.push import tasks
from watchpost.push.models import PushDelivery
from watchpost.push.tests.factories import DeviceFactory, PushDeliveryFactory

pytestmark = pytest.mark.django_db


def test_query_count_does_not_grow_with_the_device_count(
    backend, user, publish_event, django_assert_max_num_queries
):
    DeviceFactory.create_batch(50, session__user=user)

    with django_assert_max_num_queries(30):
        publish_event()

    assert len(backend.notifications) == 50


def test_deliveries_beyond_one_task_are_all_sent(backend, user, publish_event):
    DeviceFactory.create_batch(tasks.DELIVERIES_PER_TASK + 1, session__user=user)

    publish_event()

    assert len(backend.notifications) == tasks.DELIVERIES_PER_TASK + 1


def test_deliveries_use_a_queue_of_their_own():
    route = tasks.send_deliveries.app.amqp.router.route({}, tasks.send_deliveries.name)

    assert route["queue"].name == "push"


def test_deliveries_are_deleted_after_30_days():
    PushDeliveryFactory(created_at=timezone.now() - timedelta(days=31))
    recent_delivery = PushDeliveryFactory(created_at=timezone.now() - timedelta(days=29))

    tasks.delete_old_deliveries()

    assert list(PushDelivery.objects.all()) == [recent_delivery]
