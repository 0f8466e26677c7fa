# Importing the Celery app with Django makes it the app of every shared_task.
from config.celery import app as celery_app

__all__ = ["celery_app"]
