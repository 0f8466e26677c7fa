from collections.abc import Iterable

from django.db.models import Model
from django.http import HttpRequest
from django_stubs_ext import StrOrPromise
from unfold.admin import ModelAdmin

from watchpost.accounts.deletion import lock_and_delete


class CascadingDeleteAdmin(ModelAdmin):
    """Confirms a deletion with deletion_notice instead of a list of every dependent row.

    Django's default page loads each dependent message, and refuses the deletion when a dependent
    model is read-only in the admin, as push deliveries are.
    """

    deletion_notice: StrOrPromise

    def get_deleted_objects(
        self, objs: Iterable[Model], request: HttpRequest
    ) -> tuple[list[str], dict[str, int], set[str], list[str]]:
        names = [str(instance) for instance in objs]
        counts = {str(self.opts.verbose_name_plural): len(names)}
        return [*names, str(self.deletion_notice)], counts, set(), []

    def delete_model(self, request: HttpRequest, obj: Model) -> None:
        lock_and_delete(obj)

    def delete_queryset(self, request: HttpRequest, queryset: Iterable[Model]) -> None:
        for instance in queryset:
            lock_and_delete(instance)
