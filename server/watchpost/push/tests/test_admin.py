from django.urls import reverse
from pytest_django.asserts import assertContains, assertNotContains

from watchpost.push.tests.factories import PushDeliveryFactory


def test_delivery_list_shows_the_event_and_its_outcome(admin_client):
    PushDeliveryFactory(
        message__event__type="no_helmet", status="failed", failure_reason="APNs 400 BadDeviceToken"
    )

    response = admin_client.get(reverse("admin:push_pushdelivery_changelist"))

    assertContains(response, "Person without a helmet")
    assertContains(response, "APNs 400 BadDeviceToken")


def test_delivery_of_a_removed_device_can_be_opened(admin_client, device):
    delivery = PushDeliveryFactory(device=device, failure_reason="APNs 410 Unregistered")
    device.delete()

    response = admin_client.get(reverse("admin:push_pushdelivery_change", args=[delivery.id]))

    assertContains(response, "APNs 410 Unregistered")


def test_device_list_names_the_user(admin_client, device, user):
    assertContains(admin_client.get(reverse("admin:push_device_changelist")), user.email)


def test_device_page_hides_the_push_token(admin_client, device):
    response = admin_client.get(reverse("admin:push_device_change", args=[device.id]))

    assertNotContains(response, device.push_token)
