import pytest
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)


def terminate_pooled_connections(connection_count):
    pooled_connections = [connection.pool.getconn() for _ in range(connection_count)]
    with connection.cursor() as cursor:
        for pooled_connection in pooled_connections:
            process_id = pooled_connection.info.backend_pid
            cursor.execute("SELECT pg_terminate_backend(%s, 5000)", [process_id])
            connection.pool.putconn(pooled_connection)
    connection.close()


def test_request_succeeds_after_the_pooled_connections_are_terminated(client):
    connection.ensure_connection()
    terminate_pooled_connections(8)

    assert client.get("/health").status_code == 200


def test_connection_is_released_before_the_response_is_sent(client):
    client.get("/health")

    assert connection.connection is None
