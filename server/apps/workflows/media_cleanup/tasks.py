from celery import shared_task

from apps.workflows.media_cleanup.services import delete_expired_media_files


@shared_task
def delete_expired_media() -> None:
    delete_expired_media_files()
