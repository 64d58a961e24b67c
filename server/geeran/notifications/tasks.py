from celery import shared_task

from geeran.notifications.live import send_live_event


@shared_task
def dispatch_change(resources: list[str], groups: list[str]) -> None:
    send_live_event(resources, groups)
