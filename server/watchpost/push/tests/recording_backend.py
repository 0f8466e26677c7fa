from watchpost.push.backends.base import PushBackend, PushOutcome, PushResult


class RecordingBackend(PushBackend):
    """Records each notification, and accepts it unless results_by_token has a result or error."""

    def __init__(self):
        self.notifications = []
        self.results_by_token = {}

    async def send(self, notification):
        self.notifications.append(notification)
        result = self.results_by_token.get(
            notification.push_token, PushResult(PushOutcome.ACCEPTED)
        )
        if isinstance(result, Exception):
            raise result
        return result
